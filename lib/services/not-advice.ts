export const NOT_TAX_ADVICE = "These figures are estimates for planning only. They are not tax advice.";
