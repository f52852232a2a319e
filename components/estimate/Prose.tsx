import { createContext, type ReactNode, use, useState } from "react";
import { StyleSheet } from "react-native";
import Markdown, { AstRenderer, MarkdownIt, type RenderRules } from "react-native-markdown-display";

import { Column } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import type { GlossaryEntry } from "@/lib/services/steps/glossary";
import type { ProseLink } from "@/lib/services/steps/markdown";

import { openCalculation } from "./open-calculation";

/** What the links in one explanation's Markdown lead to. */
export const ProseLinks = createContext<readonly ProseLink[]>([]);

const OpenTerm = createContext<[GlossaryEntry | null, (entry: GlossaryEntry | null) => void]>([null, () => {}]);

function Link({ index, children }: { index: number; children: ReactNode }): ReactNode {
  const link = use(ProseLinks)[index]!;
  const [open, setOpen] = use(OpenTerm);
  const own =
    "from" in link
      ? {
          "aria-label": link.label,
          variant: "strong" as const,
          style: styles.figure,
          onPress: () => openCalculation(link.from),
        }
      : { "aria-expanded": open === link, style: styles.term, onPress: () => setOpen(open === link ? null : link) };
  return (
    <Text role="button" color="accent" {...own}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { textDecorationLine: "underline" },
  term: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
});

// Only what `explanationMarkdown` emits is parsed. With the typographer on, "Step 4(c)" would become "Step 4©".
const parser = MarkdownIt("zero").enable(["backticks", "escape", "link"]);

const rules: RenderRules = {
  body: (_node, children) => children,
  paragraph: (_node, children) => children,
  textgroup: (node, children) => <Text key={node.key}>{children}</Text>,
  text: (node) => node.content,
  code_inline: (node) => (
    <Text key={node.key} variant="strong">
      {node.content}
    </Text>
  ),
  link: (node, children) => (
    <Link key={node.key} index={Number(node.attributes.href)}>
      {children}
    </Link>
  ),
};

const renderer = new AstRenderer(rules, {});

/** One sentence of an explanation. A tax word in it opens its meaning underneath. */
export function Prose({ markdown }: { markdown: string }): ReactNode {
  const state = useState<GlossaryEntry | null>(null);
  const [open] = state;
  return (
    <OpenTerm value={state}>
      <Column gap={8}>
        <Markdown markdownit={parser} renderer={renderer}>
          {markdown}
        </Markdown>
        {open && <Notice icon="book-outline" title={open.term} text={open.meaning} />}
      </Column>
    </OpenTerm>
  );
}
