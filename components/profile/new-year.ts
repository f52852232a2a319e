import { confirm } from "@/lib/store/feedback";

export function confirmNewYear(year: number, reason: string): Promise<boolean> {
  return confirm({
    title: `Start tax year ${year}?`,
    message: `${reason} Your state, filing status and job pay carry over. ${year - 1} stays as it is, and you can switch back on Home.`,
    action: `Start ${year} and save`,
  });
}
