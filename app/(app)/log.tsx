export { EntryForm as default } from "@/components/entries/EntryForm";
