// The server's seed rows as API records, so that the gallery shows the real drawings and lessons.
import { parse } from 'yaml';

const CHARACTERS_PER_MINUTE = 1000;

const exerciseFiles = import.meta.glob('../../server/migrations/seed/exercises/*.yaml', {
  eager: true,
  query: '?raw',
  import: 'default',
});
const lessonFiles = import.meta.glob('../../server/migrations/seed/lessons/*.yaml', {
  eager: true,
  query: '?raw',
  import: 'default',
});

function parseRows(files) {
  return Object.values(files).flatMap(text => parse(text));
}

export const seedExercises = parseRows(exerciseFiles).map(row => ({
  id: row.id,
  name: row.name,
  pattern: row.pattern,
  chainStep: row.chain_step,
  excludedAreas: row.excluded_areas,
  equipment: row.equipment,
  dose: {
    setCount: row.set_count,
    repCount: row.rep_count,
    durationSec: row.duration_sec,
    isPerSide: row.is_per_side,
  },
  purpose: row.purpose,
  cues: row.cues,
  commonMistake: row.common_mistake,
  figure: { start: { props: [], ...row.figure.start }, end: { props: [], ...row.figure.end } },
}));

export const seedLessons = parseRows(lessonFiles)
  .sort((first, second) => first.position - second.position)
  .map(row => ({
    id: row.id,
    topic: row.topic,
    title: row.title,
    summary: row.summary,
    body: row.body,
    drill: row.drill,
    diagram: { svg: row.diagram_svg, description: row.diagram_description },
    readingMinutes: Math.ceil((row.body.length + row.drill.length) / CHARACTERS_PER_MINUTE),
    xp: row.xp,
  }));
