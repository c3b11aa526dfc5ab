import { assignTemplateKeys } from '../../../scripts/detection/messageTemplates.js';

test('texts that differ only in names, numbers and links share a template', () => {
  const keys = assignTemplateKeys([
    'Ana, your order 1021 is ready to collect: example.org/a',
    'Raj, your order 7740 is ready to collect: example.net/b',
  ]);
  expect(new Set(keys).size).toBe(1);
});

test('unrelated texts have different templates', () => {
  const keys = assignTemplateKeys(['Your order is ready to collect', 'See you at the station']);
  expect(new Set(keys).size).toBe(2);
});

test('a text that resembles two others joins their templates', () => {
  const keys = assignTemplateKeys([
    'red green blue',
    'cyan pink grey',
    'red green blue cyan pink grey',
  ]);
  expect(new Set(keys).size).toBe(1);
});
