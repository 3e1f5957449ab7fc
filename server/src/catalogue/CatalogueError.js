/** A refused import. Each of `problems` names the manifest entry at fault. */
export class CatalogueError extends Error {
  constructor(problems) {
    super(problems.join('\n'));
    this.name = 'CatalogueError';
    this.problems = problems;
  }
}

export function assertNoProblems(problems) {
  if (problems.length > 0) throw new CatalogueError(problems);
}
