import { object, string } from 'yup';

export const MAX_MESSAGE_LENGTH = 4000;

export const askSchema = object({
  text: string()
    .strict()
    .typeError('Send your message as text')
    .required('Write a message first')
    .matches(/\S/, 'Write a message first')
    .max(MAX_MESSAGE_LENGTH, 'A message can have up to 4,000 characters'),
  id: string().matches(/^[\w-]{1,64}$/, 'An id has up to 64 letters, digits or dashes'),
});

export const historyQuerySchema = object({
  cursor: string().matches(/^\d{1,15}$/, 'This is not a cursor that the list gave'),
});
