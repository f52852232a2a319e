import { createContext, type ReactNode, use, useState } from "react";
import Markdown, { AstRenderer, MarkdownIt, type RenderRules } from "react-native-markdown-display";

import { Column } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { GLOSSARY, type GlossaryEntry } from "@/lib/services/steps/glossary";

const OpenTerm = createContext<[GlossaryEntry | null, (entry: GlossaryEntry | null) => void]>([null, () => {}]);

function Term({ entry, children }: { entry: GlossaryEntry; children: ReactNode }): ReactNode {
  const [open, setOpen] = use(OpenTerm);
  return (
    <Text
      role="button"
      aria-expanded={open === entry}
      color="accent"
      style={TERM_STYLE}
      onPress={() => setOpen(open === entry ? null : entry)}
    >
      {children}
    </Text>
  );
}

const TERM_STYLE = { textDecorationLine: "underline", textDecorationStyle: "dotted" } as const;

// Only what `markdownWriter` emits is parsed. With the typographer on, "Step 4(c)" would become "Step 4©".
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
    <Term key={node.key} entry={GLOSSARY[Number(node.attributes.href)]!}>
      {children}
    </Term>
  ),
};

const renderer = new AstRenderer(rules, {});

/** One sentence from `markdownWriter`. A tax word in it opens its meaning underneath. */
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
