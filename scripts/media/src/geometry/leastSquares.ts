/** Solves `matrix` * x = `vector` in place for a symmetric positive-definite `matrix`. */
function solveLinearSystem(matrix: number[][], vector: number[]): number[] {
  const size = vector.length;
  for (let pivot = 0; pivot < size; pivot++) {
    for (let row = pivot + 1; row < size; row++) {
      const factor = matrix[row][pivot] / matrix[pivot][pivot];
      for (let column = pivot; column < size; column++)
        matrix[row][column] -= factor * matrix[pivot][column];
      vector[row] -= factor * vector[pivot];
    }
  }
  for (let row = size - 1; row >= 0; row--) {
    for (let column = row + 1; column < size; column++)
      vector[row] -= matrix[row][column] * vector[column];
    vector[row] /= matrix[row][row];
  }
  return vector;
}

function computeDot(a: number[], b: number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index] * b[index];
  return sum;
}

/** Returns one column per variable by forward differences; it is empty where `stiffness` is infinite. */
export function computeJacobian(
  computeResiduals: (values: number[]) => number[],
  values: number[],
  stiffness: number[],
): number[][] {
  const epsilon = 1e-3;
  const residuals = computeResiduals(values);
  return values.map((value, index) =>
    stiffness[index] === Infinity
      ? []
      : computeResiduals(values.with(index, value + epsilon)).map(
          (residual, row) => (residual - residuals[row]) / epsilon,
        ),
  );
}

/** One Gauss-Newton step that minimizes |residuals|^2 + |stiffness * (x - prior)|^2 from x = `values`. */
export function computeGaussNewtonStep(
  jacobian: number[][],
  residuals: number[],
  values: number[],
  prior: number[],
  stiffness: number[],
): number[] {
  const variables = [...values.keys()].filter((index) => stiffness[index] !== Infinity);
  const matrix = variables.map((row) =>
    variables.map(
      (column) =>
        computeDot(jacobian[row], jacobian[column]) + (row === column ? stiffness[row] ** 2 : 0),
    ),
  );
  const gradient = variables.map(
    (index) =>
      -computeDot(jacobian[index], residuals) -
      stiffness[index] ** 2 * (values[index] - prior[index]),
  );
  const solution = solveLinearSystem(matrix, gradient);
  const step = values.map(() => 0);
  variables.forEach((index, row) => (step[index] = solution[row]));
  return step;
}
