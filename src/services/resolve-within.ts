/** Resolves to null if `operation` fails or outlasts `timeoutMs`. */
export function resolveWithin<T>(operation: Promise<T>, timeoutMs: number): Promise<T | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void operation.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}
