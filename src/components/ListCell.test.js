import { ListCell } from './ListCell';

function createLayoutHandler(errorMessage) {
  function onLayout() {
    throw new Error(errorMessage);
  }
  return ListCell({ onLayout }).props.onLayout;
}

test('a layout event for an index past the end of the list is ignored', () => {
  expect(createLayoutHandler('index out of bounds, not enough layouts')).not.toThrow();
});

test('any other layout error propagates', () => {
  expect(createLayoutHandler('unrelated')).toThrow('unrelated');
});
