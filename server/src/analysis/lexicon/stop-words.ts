function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

export const DETERMINERS = createWordSet("a an the my our your his her their its this");

/** Function words, which say nothing about a text's subject. */
export const STOP_WORDS = createWordSet(`a about above after again against all also am an and any
  are as at be because been before being below between both but by can could did do does doing down
  during each either else for from further had has have having he her here hers him himself his how
  i id if im in into is it its itself ive just may me might mine more most must my myself no nor not
  of off on once one only onto or other our ours out over own per same shall she should so some such
  than that thats the their theirs them then there theres these they theyre this those through to
  too under until up upon us very was we were what whats when where whether which while whilst who
  whom whos whose why will with within without would you your yours yourself`);

/** Words that frame an insurance question and are not its subject. */
export const QUESTION_FILLER_WORDS =
  createWordSet(`able across actually along ate due insuring ye cause cos couple everyone everywhere fun helping mines thinking thru anywhere somewhere anymore basically bloke claimable coming count counts eaten fancy gotta honestly idiot literally lol   nope obviously okey omg pretty probably putting quick stupid tight totally wanna work works yeah affect affects automatically awful guy heavy mess place problem since allow allowed already amount
  anybody anyone anything anyway apply applies around ask away back bad badly big bit came case
  claim claimed claiming claims come comes cost costs cover coverage covered covering covers
  currently entitled etc even ever every everything exactly explain find found get gets getting give
  given gives go goes going gone gonna good got guys happen happened happens hello help hey hi
  include included including includes insurance insure insured kind know last let like limit limits little
  long look lot lots made make many max maximum maybe mean means much need needed needs new now ok
  okay paid pay paying pays people plan please pls policies policy possible protected put quite
  really right said say says see somebody someone something sort still sure take taken takes taking
  tell terrible thank thanks thing things think till today told tomorrow took try trying turn turned
  use used using want wanted wants way well went wondering yes yesterday yet`);

/** Words for time, quantity and position, which help to rank clauses but are never a question's subject. */
export const BACKGROUND_WORDS =
  createWordSet(`afternoon ago ahead far number upfront altogether always annual annually another
  behind daily day days early evening extra few first full half hour hours inside late later less
  minute minutes month monthly months morning near never next night nights often old outside overall
  past quickly recently second several small soon summer three time times total towards twice two
  week weekend weekly weeks whole winter year yearly years`);

export function isSubjectWord(word: string): boolean {
  return !STOP_WORDS.has(word) && !QUESTION_FILLER_WORDS.has(word);
}
