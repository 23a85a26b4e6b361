import { Directory, File, Paths } from 'expo-file-system';
import type * as z from 'zod/mini';

// Small files of what the phone has been told. All of it can be worked out again, so none is a record.

export const notesFolder = () => new Directory(Paths.document, 'notes');

export function note<Value>(name: string, schema: z.ZodMiniType<Value>, blank: Value) {
  const file = () => new File(notesFolder(), `${name}.json`);
  return {
    read(): Value {
      try {
        return schema.parse(JSON.parse(file().textSync()));
      } catch {
        // Not written yet, or cut short.
        return blank;
      }
    },
    write(value: Value): void {
      notesFolder().create({ idempotent: true });
      const target = file();
      target.create({ overwrite: true });
      target.write(JSON.stringify(value));
    },
  };
}
