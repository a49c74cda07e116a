import aboutMe from "./aboutMe.json";
import accessRequests from "./accessRequests.json";
import account from "./account.json";
import activity from "./activity.json";
import allowances from "./allowances.json";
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
import files from "./files.json";
import goals from "./goals.json";
import home from "./home.json";
import imports from "./imports.json";
import labels from "./labels.json";
import logSession from "./logSession.json";
import mail from "./mail.json";
import measures from "./measures.json";
import navigation from "./navigation.json";
import notes from "./notes.json";
import org from "./org.json";
import practices from "./practices.json";
import progress from "./progress.json";
import reminders from "./reminders.json";
import review from "./review.json";
import reviews from "./reviews.json";
import schedule from "./schedule.json";
import security from "./security.json";
import sessions from "./sessions.json";
import unsent from "./unsent.json";
import validation from "./validation.json";

export const es = {
  aboutMe,
  accessRequests,
  account,
  activity,
  allowances,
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
  files,
  goals,
  home,
  imports,
  labels,
  logSession,
  mail,
  measures,
  navigation,
  notes,
  org,
  practices,
  progress,
  reminders,
  review,
  reviews,
  schedule,
  security,
  sessions,
  unsent,
  validation,
};
