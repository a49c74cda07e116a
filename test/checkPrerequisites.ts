import { createTemporaryDatabase } from "../dev/postgres";
import { findChromium } from "../dev/chromium";

async function checkPrerequisites() {
  findChromium();
  await (await createTemporaryDatabase()).drop();
}

checkPrerequisites().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
