import account from "./account.json";
import auth from "./auth.json";
import board from "./board.json";
import charts from "./charts.json";
import children from "./children.json";
import circle from "./circle.json";
import common from "./common.json";
import csv from "./csv.json";
import errors from "./errors.json";
import examples from "./examples.json";
import fields from "./fields.json";
import goals from "./goals.json";
import home from "./home.json";
import labels from "./labels.json";
import logSession from "./logSession.json";
import mail from "./mail.json";
import measures from "./measures.json";
import navigation from "./navigation.json";
import org from "./org.json";
import progress from "./progress.json";
import reminders from "./reminders.json";
import review from "./review.json";
import sessions from "./sessions.json";
import unsent from "./unsent.json";
import validation from "./validation.json";

export const es = {
  account,
  auth,
  board,
  charts,
  children,
  circle,
  common,
  csv,
  errors,
  examples,
  fields,
  goals,
  home,
  labels,
  logSession,
  mail,
  measures,
  navigation,
  org,
  progress,
  reminders,
  review,
  sessions,
  unsent,
  validation,
};
