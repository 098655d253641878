import { limits, type GroupRule } from "@lambkin/domain";
import { Button, Card, Field, IconButton, SelectChip, Text, type ValueProps } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { AddRuleSheet } from "./add-rule-sheet";
import { sentenceOf, wordsOf } from "./sentences";
import { useRuleChoices } from "./use-rule-choices";

interface RuleCardProps {
  rule: GroupRule;
  first: boolean;
  /** With nothing, the rule is removed. */
  onChange: (rule: GroupRule | undefined) => void;
}

function RuleCard({ rule, first, onChange }: RuleCardProps): ReactElement {
  const sentence = sentenceOf(rule, useRuleChoices());
  return (
    <Card role="group" aria-label={wordsOf(sentence)} className="flex-row gap-1">
      <View className="flex-1 flex-row flex-wrap items-center gap-2">
        {!first && <Text color="soft">and</Text>}
        {sentence.map((part, place) =>
          typeof part === "string" ? (
            <Text key={place} variant="strong">
              {part}
            </Text>
          ) : (
            <SelectChip
              key={place}
              tinted
              label={part.label}
              options={part.options.map(({ words }, value) => ({ value, label: words }))}
              value={part.chosen}
              onChange={(chosen) => onChange(part.options[chosen]?.rule)}
            />
          ),
        )}
      </View>
      <IconButton
        icon="close"
        label="Remove this rule"
        fill="transparent"
        color="soft"
        className="-mr-2"
        onPress={() => onChange(undefined)}
      />
    </Card>
  );
}

/** Each rule is a sentence, with a chip for each word that can change. */
export function RulesField({ value, onChange, ...field }: ValueProps<GroupRule[]>): ReactElement {
  const [adding, setAdding] = useState(false);
  const rules = value ?? [];
  return (
    <Field {...field} hint={rules.length === 0 ? "With no rules, every kid matches." : undefined}>
      {rules.map((rule, place) => (
        <RuleCard
          key={place}
          rule={rule}
          first={place === 0}
          onChange={(changed) => onChange(rules.flatMap((it, at) => (at === place ? (changed ?? []) : it)))}
        />
      ))}
      {rules.length < limits.rulesInGroup && (
        <Button variant="dashed" icon="add" label="Add a rule" onPress={() => setAdding(true)} />
      )}
      {adding && (
        <AddRuleSheet onAdd={(rule) => onChange([...rules, rule])} onClose={() => setAdding(false)} />
      )}
    </Field>
  );
}
