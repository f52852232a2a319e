import { type Day, formatDay } from "../calendar";
import { formatMoney, toDollars } from "../money";
import type { Government, Quarter } from "../records/setup";
import { plainCalculation, type PlainStep } from "../steps/plain";
import type { Installment } from "./installments";
import { type Status, STATUS_LABELS } from "./status";

interface PlainInstallment {
  jurisdiction: Government;
  quarter: Quarter;
  dueOn: Day;
  requiredToDate: number | null;
  remaining: number | null;
  status: Status;
  steps: PlainStep[];
}

export interface InstallmentsJson {
  installments: PlainInstallment[];
  /** The tax of a government that requires no installments. */
  dueWithReturn: PlainInstallment[];
}

function plainInstallment({ payee, quarter, dueOn, amounts, status }: Installment): PlainInstallment {
  return {
    jurisdiction: payee.government,
    quarter,
    dueOn,
    requiredToDate: amounts && toDollars(amounts.required.result.value),
    remaining: amounts && toDollars(amounts.remaining.result.value),
    status,
    steps: amounts ? plainCalculation(amounts.remaining).steps : [],
  };
}

const isAllWithReturn = ({ payee }: Installment): boolean => payee.schedule.every(({ withReturn }) => withReturn);

export function installmentsJson(all: readonly Installment[]): InstallmentsJson {
  return {
    installments: all.filter((installment) => !isAllWithReturn(installment)).map(plainInstallment),
    dueWithReturn: all.filter(isAllWithReturn).map(plainInstallment),
  };
}

export function installmentsText(all: readonly Installment[]): string {
  const rows = all.map(({ payee, dueOn, withReturn, amounts, status }) => {
    const left = amounts ? `${formatMoney(amounts.remaining.result.value)} left to pay. ` : "";
    return `  ${payee.name}, ${formatDay(dueOn)}${withReturn ? ", with the return" : ""}: ${left}${STATUS_LABELS[status]}.`;
  });
  return ["Due dates", ...rows].join("\n");
}
