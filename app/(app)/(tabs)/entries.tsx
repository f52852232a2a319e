export { EntriesScreen as default } from "@/components/entries/EntriesScreen";
