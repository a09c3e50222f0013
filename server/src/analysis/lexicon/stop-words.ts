function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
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
export const QUESTION_FILLER_WORDS = createWordSet(`
  able across actually affect affects allow allowed along already amount anybody anymore anyone
  anything anyway anywhere apparently applies apply around ask ate automatically available away
  awful back bad badly basically big bit bloke came case cause cheers claim claimable claimed
  claiming claims come comes coming cos cost costs count counts couple cover coverage covered
  covering covers currently definitely due dunno eaten entitled etc even ever every everyone
  everything everywhere exactly explain fancy find found fun get gets getting give given gives go
  goes going gone gonna good got gotta guy guys happen happened happens heavy hello help helping hey
  hi hiya honestly idiot include included includes including instead insurance insure insured
  insuring kind kinda know last let like limit limits literally little lol long look lot lots made
  make many max maximum maybe mean means mess mines much need needed needs new nope now obviously ok
  okay okey omg paid pay paying pays people perhaps place plan please pls policies policy possible
  pretty probably problem protected put putting quick quite really reckon right said say says see
  seeing seem seems since somebody somehow someone something somewhere sort still stupid supposed
  sure take taken takes taking tell terrible thank thanks thing things think thinking thru tight
  till today told tomorrow took totally try trying turn turned unfortunately use used using wanna
  want wanted wants way well went whatever wonder wondering work works ye yeah yes yesterday yet
`);

/** Words for time, quantity and position, which help to rank clauses but are never a question's subject. */
export const BACKGROUND_WORDS =
  createWordSet(`afternoon ago ahead far number upfront altogether always annual annually another
  behind daily day days early evening extra few first full half hour hours inside late later less
  minute minutes month monthly months morning near never next night nights often old outside overall
  past quickly recently second several small soon summer three time times total towards twice two
  week weekend weekly weeks whole winter year yearly years`);

/**
 * Comma-separated phrases whose words lose their own meaning in a question: "chip in" is no chipped
 * windscreen, and "ill need" is "I'll need" without its apostrophe.
 */
export const IDIOMS = `and ill, break the bank, but ill, by the way, chip in, cut my losses,
  drop by, drop off, drop to, end up, fall under, fall within, fed up, for good, give up,
  go up to, going up in, hit my account, hit the limit, ill be, ill get, ill have, ill lose,
  ill miss, ill need, in case, in charge, in the end, left over, left with, lost track,
  on top of, pick up, put down a deposit, put down as, sick of, so ill, think ill, up in the air,
  wind up`;

export function isSubjectWord(word: string): boolean {
  return !STOP_WORDS.has(word) && !QUESTION_FILLER_WORDS.has(word);
}
