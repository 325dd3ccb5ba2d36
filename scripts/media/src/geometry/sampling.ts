/** Keeps one of `vertices` per cube of side `spacing`, which evens out the mesh's density. */
export function thinVertices(positions: number[], vertices: number[], spacing: number): number[] {
  const vertexByCell = new Map<string, number>();
  for (const vertex of vertices) {
    const [x, y, z] = positions.slice(vertex * 3, vertex * 3 + 3).map((value) => value / spacing);
    // Cells are symmetric in x so that both sides of the body get corresponding samples.
    const cell = `${Math.sign(x)},${Math.trunc(x)},${Math.floor(y)},${Math.floor(z)}`;
    const kept = vertexByCell.get(cell);
    if (kept === undefined || positions[vertex * 3 + 1] < positions[kept * 3 + 1])
      vertexByCell.set(cell, vertex);
  }
  return [...vertexByCell.values()];
}
