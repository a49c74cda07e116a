import type { SheetAnswers, SheetPreview, SheetQuestion } from "@inchstones/core";
import type { ReactNode } from "react";
import { ChipGroup } from "../../components/Chips";
import { DateTimeField } from "../../components/form/DateTimeField";
import { Field } from "../../components/form/Field";
import { Panel } from "../../components/Panel";

interface SheetQuestionsProps {
  preview: SheetPreview;
  answers: SheetAnswers;
  onChange(answers: SheetAnswers): void;
}

/** Shows one open question at a time, because its answer can remove the others. Answered ones can still be changed. */
export function SheetQuestions({ preview, answers, onChange }: SheetQuestionsProps): ReactNode {
  function renderQuestion({ code, message, options }: SheetQuestion): ReactNode {
    const setAnswer = (value: string): void => onChange({ ...answers, [code]: value });
    return (
      <Panel key={code}>
        {options.length === 0 ? (
          <DateTimeField mode="date" label={message} value={answers[code] ?? null} onChange={setAnswer} />
        ) : (
          <Field label={message}>
            <ChipGroup label={message} options={options} value={answers[code]} onChange={setAnswer} />
          </Field>
        )}
      </Panel>
    );
  }

  return [...preview.answeredQuestions, ...preview.questions.slice(0, 1)].map(renderQuestion);
}
