// Collects every file of states/.
const modulesByPath = import.meta.glob('./states/*.js', { eager: true });
const modules = Object.values(modulesByPath);

export const states = modules.flatMap(module => module.states);

export const defaultRecords = Object.assign({}, ...modules.map(module => module.defaultRecords));

/** Returns the state names of one file, or of all files. */
export function listStateNames(fileName = '') {
  return Object.entries(modulesByPath)
    .filter(([path]) => !fileName || path.endsWith(`/${fileName}`))
    .flatMap(([, module]) => module.states.map(state => state.name));
}
