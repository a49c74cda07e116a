import {
  LIMITS,
  translateMessage,
  type Message,
  type SheetAnswers,
  type SheetPreview,
  type SheetProblem,
  type SheetQuestion,
  type Translate,
} from "@inchstones/core";
import type { Address, Cell } from "./grid";

export interface CellLocation extends Address {
  /** The column's name. */
  column: string;
}

/** Collects what the user must see or decide, while a sheet is read. */
export interface Report {
  t: Translate;
  addProblem(location: CellLocation, message: Message): void;
  addOmission(message: Message): void;
  /** Records the question the first time that it arises, and returns its answer if there is one. */
  askQuestion<Code extends keyof SheetAnswers>(
    code: Code,
    buildQuestion: () => Omit<SheetQuestion, "code">,
  ): SheetAnswers[Code];
  summarize(): Omit<SheetPreview, "entries" | "columns">;
}

const MAX_EXCERPT_LENGTH = 60;

export function formatCellName({ columnLetter, row }: Address): string {
  return `${columnLetter}${row}`;
}

export function truncateText(cell: Cell, maxLength = MAX_EXCERPT_LENGTH): string {
  const text = String(cell);
  return text.length > maxLength ? `${Array.from(text.slice(0, maxLength)).slice(0, -1).join("")}…` : text;
}

export function createReport(answers: SheetAnswers, t: Translate): Report {
  const problems: [CellLocation, Message][] = [];
  const omissions = new Set<string>();
  const questions = new Map<keyof SheetAnswers, SheetQuestion>();
  let problemCount = 0;

  /** An answer that is not on offer, as after the answer to an earlier question changed, is no answer. */
  function isAnswered({ code, options }: SheetQuestion): boolean {
    return options.length === 0 || code === "year"
      ? answers[code] !== undefined
      : options.some(({ value }) => value === answers[code]);
  }

  function formatProblem([location, message]: [CellLocation, Message], index: number): SheetProblem {
    return {
      row: location.row,
      column: truncateText(location.column, LIMITS.goalTitleMax),
      cell: formatCellName(location),
      message:
        index < LIMITS.problemsPerPreview
          ? translateMessage(message, t)
          : t("imports.problems.more", { count: problemCount - index }),
    };
  }

  return {
    t,
    addProblem(location, message) {
      problemCount += 1;
      if (problems.length <= LIMITS.problemsPerPreview) problems.push([location, message]);
    },
    addOmission: (message) => void omissions.add(translateMessage(message, t)),
    askQuestion(code, buildQuestion) {
      const question = questions.get(code) ?? { code, ...buildQuestion() };
      questions.set(code, question);
      return isAnswered(question) ? answers[code] : undefined;
    },
    summarize: () => ({
      problems: problems.map(formatProblem).sort((a, b) => a.row - b.row),
      omissions: [...omissions],
      questions: [...questions.values()].filter((question) => !isAnswered(question)),
      answeredQuestions: [...questions.values()].filter(isAnswered),
    }),
  };
}
