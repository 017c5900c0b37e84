import {
  ALL_LOCATIONS,
  type ColumnRole,
  type FileAnswers,
  type FileQuestion,
  NO_COLUMN,
} from "@daybake/core/till-files";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/button";
import { Options } from "@/ui/choice";
import { Notice } from "@/ui/notice";
import { Section } from "@/ui/section";

const ROLE_NAMES: Record<ColumnRole, string> = {
  date: "the date",
  time: "the time",
  item: "the item",
  quantity: "the quantity",
  total: "the line's total",
  unitPrice: "the price of one",
  category: "the category",
  location: "the location",
};

interface QuestionProps<Question = FileQuestion> {
  question: Question;
  onAnswer: (answers: FileAnswers) => unknown;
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

export function Question({ question, onAnswer }: QuestionProps): ReactNode {
  return (
    <>
      <Notice kind="warn" title="One question first" message={question.message} />
      {question.kind === "columns" ? (
        <Columns question={question} onAnswer={onAnswer} />
      ) : (
        choicesFor(question).map(([label, answers]) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            writes
            onPress={() => onAnswer(answers)}
          />
        ))
      )}
    </>
  );
}

function Columns({
  question,
  onAnswer,
}: QuestionProps<Extract<FileQuestion, { kind: "columns" }>>): ReactNode {
  const [columns, setColumns] = useState(question.found);
  const options = question.header.map((name, index) => {
    return { value: name, label: name, detail: question.rows.map((row) => row[index]).join(" · ") };
  });
  return (
    <>
      {question.unclear.map((role) => (
        <Section key={role} title={`Which column is ${ROLE_NAMES[role]}?`}>
          <Options
            label={ROLE_NAMES[role]}
            options={[...options, { value: NO_COLUMN, label: "None of these" }]}
            value={columns[role]}
            onChange={(name) => setColumns({ ...columns, [role]: name })}
          />
        </Section>
      ))}
      <Button label="Continue" writes onPress={() => onAnswer({ columns })} />
    </>
  );
}
