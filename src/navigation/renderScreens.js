import { ErrorBoundary } from '../components/ErrorBoundary';

/** A navigator's `screenLayout`: a crash in one screen leaves the others usable. */
export function renderInErrorBoundary({ children }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

/**
 * Returns a navigator's Screen elements.
 * @param {{Screen: import('react').ComponentType}} Navigator
 * @param {string[]} names
 * @param {Record<string, import('./features').FeatureScreen>} screens
 */
export function renderScreens(Navigator, names, screens) {
  return names
    .filter(name => screens[name])
    .map(name => {
      const { component, options } = screens[name];
      return <Navigator.Screen key={name} name={name} component={component} options={options} />;
    });
}
