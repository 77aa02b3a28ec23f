import { parseArgs } from "node:util";
import { simulateNight } from "./night";

const SHOWN_PER_NIGHT = 5;

const { values } = parseArgs({
  options: { seed: { type: "string", default: "1" }, nights: { type: "string", default: "20" } },
});
const [firstSeed, nights] = [Number(values.seed), Number(values.nights)];
if (!Number.isSafeInteger(firstSeed) || !Number.isSafeInteger(nights) || nights < 1) {
  console.error("--seed takes a whole number, and --nights a whole number from 1");
  process.exit(2);
}

const totals = { nights, scans: 0, lost: 0, diverged: 0 };
for (let seed = firstSeed; seed < firstSeed + nights; seed++) {
  const replay = `npm run simulate -- --seed ${seed} --nights 1`;
  const { verdicts, lost, diverged } = await simulateNight(seed).catch((cause: unknown) => {
    throw new Error(`The night broke off. Replay it with: ${replay}`, { cause });
  });
  totals.scans += verdicts.length;
  totals.lost += lost.length;
  totals.diverged += diverged.length;
  const findings = [...lost, ...diverged];
  if (findings.length === 0) continue;
  process.exitCode = 1;
  console.log(`A night failed. Replay it with: ${replay}`);
  for (const finding of findings.slice(0, SHOWN_PER_NIGHT))
    console.log(`  ${finding.slice(0, 300)}`);
}
console.log(JSON.stringify(totals));
