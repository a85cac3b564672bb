import { ApiError } from '@/utils/api-error';

import { applyServerErrors } from './form-errors';

function buildFieldError(field: string, code: string) {
  const fieldErrors = [{ field, code, message: 'technical text' }];
  return new ApiError(422, { code: 'validation_error', message: 'technical text', fieldErrors });
}

it.each([
  ['a known field code', buildFieldError('note', 'string_too_long'), 'note', 'This is too long.'],
  ['an unknown field code', buildFieldError('note', 'new_code'), 'note', "This value isn't valid."],
  [
    'a field that the form lacks',
    buildFieldError('color', 'missing'),
    'root.server',
    "Some details aren't valid. Check them and try again.",
  ],
  [
    'an unexpected exception',
    new TypeError('technical text'),
    'root.server',
    'Something went wrong. Try again.',
  ],
])('sets a user-facing message for %s', (_, error, expectedPath, expectedMessage) => {
  const form = { getValues: jest.fn().mockReturnValue({ note: '' }), setError: jest.fn() };

  applyServerErrors(error, form);

  expect(form.setError.mock.calls.map(([path, { message }]) => [path, message])).toEqual([
    [expectedPath, expectedMessage],
  ]);
});

it('leaves the focus on the first invalid field', () => {
  const fieldErrors = ['name', 'phone'].map((field) => ({ field, code: 'missing', message: '' }));
  const form = {
    getValues: jest.fn().mockReturnValue({ name: '', phone: '' }),
    setError: jest.fn(),
  };

  applyServerErrors(
    new ApiError(422, { code: 'validation_error', message: '', fieldErrors }),
    form,
  );

  expect(form.setError).toHaveBeenLastCalledWith('name', expect.anything(), { shouldFocus: true });
});
