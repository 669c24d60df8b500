export { DateField } from './DateField';
export { Field, FieldError } from './Field';
export { FieldRow } from './FieldRow';
export { estimateNumberFieldWidth, NumberField } from './NumberField';
export {
  createNumberTextSchema,
  createOptionalNumberTextSchema,
} from './numberTextSchema';
export { PickerField } from './PickerField';
export { StepperField } from './StepperField';
export { TextField } from './TextField';
export { TextInput } from './TextInput';
export { toggleSign } from './toggleSign';
export { useControlStyles } from './useControlStyles';
export { useEditorExit } from './useEditorExit';
export { useGuardedWrite } from './useGuardedWrite';
export { useZodForm } from './useZodForm';
