/**
 * Returns the stored health history with some changes, since the API replaces it whole.
 * @param {import('../../data/generated/schema').Anamnesis | undefined} anamnesis
 * @param {Partial<import('../../data/generated/schema').AnamnesisInput>} changes
 */
export function toAnamnesisInput(anamnesis, changes) {
  const { clearedToExercise, updatedAt, ...storedInput } = anamnesis ?? {};
  return { ...storedInput, ...changes };
}
