// Many tests cause a failure on purpose. What the app logs of it would bury React's own warnings.
for (const level of ['warn', 'error']) {
  const print = console[level];
  console[level] = (...parts) => String(parts[0]).startsWith('[doors]') || print(...parts);
}
