export { EntriesBehindScreen as default } from "@/components/entries/EntriesScreen";
