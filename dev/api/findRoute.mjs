/** Returns the route that matches a request, preferring a literal path to a template. */
export function findRoute(routes, method, path) {
  const literalRoute = `${method} ${path}`;
  const isMatch = route => new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(literalRoute);
  return routes.includes(literalRoute) ? literalRoute : routes.find(isMatch);
}
