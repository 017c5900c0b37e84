import { ALL_LOCATIONS, type FileAnswers, type FileQuestion } from "@daybake/core/till-files";
import type { ReactNode } from "react";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { ColumnsForm } from "./columns-form";

interface QuestionProps {
  question: FileQuestion;
  onAnswer: (answers: FileAnswers) => unknown;
  busy: boolean;
}

function choicesFor(question: Exclude<FileQuestion, { kind: "columns" }>): [string, FileAnswers][] {
  if (question.kind === "dateOrder") {
    return [
      ["Day first", { dateOrder: "day-first" }],
      ["Month first", { dateOrder: "month-first" }],
    ];
  }
  if (question.kind === "decimalMark") {
    return [
      ["Decimal point (1.50)", { decimalMark: "point" }],
      ["Decimal comma (1,50)", { decimalMark: "comma" }],
    ];
  }
  const each = question.locations.map((location): [string, FileAnswers] => [
    location,
    { location },
  ]);
  return [...each, ["All of them", { location: ALL_LOCATIONS }]];
}

export function Question({ question, onAnswer, busy }: QuestionProps): ReactNode {
  return (
    <>
      <Notice kind="warn" title="One question first" message={question.message} />
      {question.kind === "columns" ? (
        <ColumnsForm file={question} roles={question.unclear} onAnswer={onAnswer} busy={busy} />
      ) : (
        choicesFor(question).map(([label, answers]) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            writes
            disabled={busy}
            onPress={() => onAnswer(answers)}
          />
        ))
      )}
    </>
  );
}
