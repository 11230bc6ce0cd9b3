import { object, string } from 'yup';

export const MAX_MESSAGE_LENGTH = 4000;

export const askSchema = object({
  text: string()
    .strict()
    .typeError('Send your message as text')
    .required('Write a message first')
    .matches(/\S/, 'Write a message first')
    .max(MAX_MESSAGE_LENGTH, 'A message can have up to 4,000 characters'),
  id: string().uuid('The id must be a UUID'),
});

export const historyQuerySchema = object({
  cursor: string().matches(/^\d{1,15}$/, 'This is not a cursor that the list gave'),
});
