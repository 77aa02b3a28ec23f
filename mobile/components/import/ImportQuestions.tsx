import type { ReactElement } from "react";
import { Card, Choice, Labelled, Text } from "@/components/common";
import type { Import, Preview } from "./use-import";

interface ImportQuestionsProps {
  preview: Preview;
  onAnswer: Import["answer"];
  disabled: boolean;
}

export function ImportQuestions(props: ImportQuestionsProps): ReactElement | null {
  const { preview, onAnswer, disabled } = props;
  if (preview.questions.length === 0) return null;
  return (
    <Card>
      <Text variant="heading" role="heading">
        {preview.report.questions.length > 0 ? "The list leaves this open" : "Your answers"}
      </Text>
      {preview.questions.map(({ id, text, options }) => (
        <Labelled key={id} label={text}>
          <Choice
            label={text}
            layout="chips"
            options={options.map((option) => ({ ...option, disabled }))}
            value={preview.answers[id] ?? null}
            onChange={(value) => onAnswer(id, value)}
          />
        </Labelled>
      ))}
    </Card>
  );
}
