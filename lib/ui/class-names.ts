import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: ['badge', 'field', 'button', 'card', 'sheet'] },
    classGroups: {
      'font-size': [
        {
          text: [
            'figure',
            'title',
            'heading',
            'subheading',
            'body',
            'input',
            'secondary',
            'label',
            'meta',
            'caption',
            'micro',
          ],
        },
      ],
    },
  },
});

/** Joins `classNames`, skipping falsy values. Of two classes that set the same property, the later one applies. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
