import type { IconName } from "@/components/ui/Icon";

export interface Feature {
  icon: IconName;
  title: string;
  hint: string;
}

export const FEATURES = {
  pdf: {
    icon: "document-text-outline",
    title: "Filing PDF",
    hint: "Schedule C, mileage log and safe harbor in one file",
  },
  scheduleC: { icon: "list-outline", title: "Schedule C", hint: "Your totals by line of the tax form" },
  mileageLog: { icon: "car-outline", title: "Mileage log", hint: "Each trip's purpose, start and end" },
  categories: { icon: "pricetags-outline", title: "Custom categories", hint: "Add your own kinds of expense" },
  safeHarbor: { icon: "shield-checkmark-outline", title: "Safe harbor", hint: "The least to pay to avoid a penalty" },
  w4: { icon: "briefcase-outline", title: "W-4 optimizer", hint: "Cover gig tax from your paycheck" },
  insights: { icon: "bar-chart-outline", title: "Insights", hint: "Compare one year with another" },
} satisfies Record<string, Feature>;
