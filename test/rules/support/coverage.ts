import { RULES_PROJECT_ID } from './environment';

function listExpressions(expression) {
  return [expression, ...(expression.children ?? []).flatMap(listExpressions)];
}

/** Reads the emulator's coverage report: each expression of the rules, with its values so far. */
export async function fetchRuleCoverage() {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${RULES_PROJECT_ID}:ruleCoverage`,
  );
  const { rules, report } = await response.json();
  const source = rules.files[0].content;
  const expressions = report.flatMap(listExpressions).map(({ sourcePosition, values = [] }) => ({
    line: sourcePosition.line,
    text: source.slice(sourcePosition.currentOffset, sourcePosition.endOffset + 1),
    wasTrue: values.some(({ value }) => value.boolValue === true),
    wasFalse: values.some(({ value }) => value.boolValue === false),
  }));
  return { sourceLines: source.split('\n'), expressions };
}
