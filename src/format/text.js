/** Returns up to two capitals for an avatar: "Sofia P" gives "SP" and "marta" gives "MA". */
export function getInitials(name) {
  const words = name
    .split(/[\s._-]+/)
    .filter(Boolean)
    .map(word => [...word]);
  const characters = words.length > 1 ? [words[0][0], words[1][0]] : (words[0] ?? []).slice(0, 2);
  return characters.join('').toUpperCase();
}
