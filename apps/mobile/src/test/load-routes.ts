/** Runs before the shards and fills Jest's cache, so that they do not each transpile the whole app. */
import { getMockContext } from 'expo-router/testing-library';
import './render-app.tsx';

const routeContext = getMockContext(`${__dirname}/../app`);
const componentPaths = routeContext.keys().filter((path) => !path.includes('+native-intent'));

test.each(componentPaths)('%s exports a component', (path) => {
  expect(routeContext(path).default).toEqual(expect.any(Function));
});
