export type FieldType = 'text' | 'terminal' | 'password' | 'number' | 'phone' | 'date';

// Constants of android.text.InputType.
const TYPE_NULL: number = 0;
const TYPE_CLASS_TEXT: number = 0x1;
const TYPE_CLASS_NUMBER: number = 0x2;
const TYPE_CLASS_PHONE: number = 0x3;
const TYPE_CLASS_DATETIME: number = 0x4;
const TYPE_TEXT_VARIATION_PASSWORD: number = 0x80;
const TYPE_TEXT_FLAG_CAP_SENTENCES: number = 0x4000;
const TYPE_TEXT_FLAG_AUTO_CORRECT: number = 0x8000;
const TYPE_NUMBER_FLAG_SIGNED: number = 0x1000;
const TYPE_NUMBER_FLAG_DECIMAL: number = 0x2000;

export const INPUT_TYPES: Record<FieldType, number> = {
  text: TYPE_CLASS_TEXT | TYPE_TEXT_FLAG_CAP_SENTENCES | TYPE_TEXT_FLAG_AUTO_CORRECT,
  terminal: TYPE_NULL,
  password: TYPE_CLASS_TEXT | TYPE_TEXT_VARIATION_PASSWORD,
  number: TYPE_CLASS_NUMBER | TYPE_NUMBER_FLAG_SIGNED | TYPE_NUMBER_FLAG_DECIMAL,
  phone: TYPE_CLASS_PHONE,
  date: TYPE_CLASS_DATETIME,
};
