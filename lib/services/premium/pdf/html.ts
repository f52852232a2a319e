import escapeHtml from "escape-html";

/** Markup that is safe to print as it is. */
export interface Html {
  markup: string;
}

type Value = string | number | Html | readonly Html[];

function markupOf(value: Value): string {
  if (typeof value !== "object") return escapeHtml(`${value}`);
  return "markup" in value ? value.markup : value.map(markupOf).join("");
}

/** markup`<td>${note}</td>`. Every string is escaped, so users' text cannot be left raw by mistake. */
export function markup(parts: TemplateStringsArray, ...values: Value[]): Html {
  return { markup: values.reduce<string>((all, value, i) => all + markupOf(value) + parts[i + 1], parts[0]!) };
}

export const heading = (text: string): Html => markup`<h2>${text}</h2>`;
export const note = (text: string): Html => markup`<p class="note">${text}</p>`;

export type AmountRow = readonly [label: string, amount: string, look?: "part" | "total"];

export function amountTable([what, howMuch]: readonly [string, string], rows: readonly AmountRow[]): Html {
  return markup`<table><thead><tr><th>${what}</th><th class="number amount">${howMuch}</th></tr></thead><tbody>${rows.map(
    ([label, amount, look = ""]) => markup`<tr class="${look}"><td>${label}</td><td class="number">${amount}</td></tr>`,
  )}</tbody></table>`;
}
