import { RULES_PROJECT_ID } from './environment';

/** Reads the emulator's coverage report: each `allow` statement's line, with its outcomes so far. */
export async function fetchRuleOutcomes() {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${RULES_PROJECT_ID}:ruleCoverage`,
  );
  const { rules, report } = await response.json();
  return rules.files[0].content.split('\n').flatMap((text, index) => {
    if (!text.trim().startsWith('allow ')) return [];
    const line = index + 1;
    const values = report.find(({ sourcePosition }) => sourcePosition.line === line)?.values ?? [];
    const outcomes = values.map(({ value }) => value.boolValue);
    return [{ line, hasAllowed: outcomes.includes(true), hasRefused: outcomes.includes(false) }];
  });
}
