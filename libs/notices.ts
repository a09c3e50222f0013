export const NO_ADVICE_NOTICE =
  "Coverlight explains your own documents. It doesn't sell insurance or give insurance or financial advice.";
