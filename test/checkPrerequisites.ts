import { createTemporaryDatabase } from "../dev/postgres";
import { findChromium } from "./support/chromium";

async function checkPrerequisites() {
  findChromium();
  await (await createTemporaryDatabase()).drop();
}

checkPrerequisites().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
