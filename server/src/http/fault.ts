export interface Fault {
  type: string;
  code?: string;
  stack: string[];
}

/** What the log may say of an error. Its message and other fields can quote a row, and so a patient's words. */
export function faultOf({ name, code, message, stack = '' }: Error & { code?: string }): Fault {
  const lines = stack.replace(message, '').split('\n');
  return { type: name, code, stack: lines.filter((line) => /^\s+at /.test(line)).map((line) => line.trim()) };
}
