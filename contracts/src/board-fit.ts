import type { Board } from './boards';
import { searchTemplates, TEMPLATE_CATEGORIES, type TemplateCategoryName } from './templates/catalog';

export function findRoleCategory(title: string): TemplateCategoryName | undefined {
  const [template] = searchTemplates(title);
  return template && TEMPLATE_CATEGORIES.find(({ templates }) => templates.includes(template))?.name;
}

/** Puts the boards for the category of the role in `title` first, the most specialized at the top. */
export function rankBoards(boards: Board[], title: string): { board: Board; matchedCategory?: string }[] {
  const category = findRoleCategory(title);
  const matchingBoards = boards
    .filter(({ categories }) => category && categories.includes(category))
    .sort((first, second) => first.categories.length - second.categories.length);
  return [
    ...matchingBoards.map((board) => ({ board, matchedCategory: category })),
    ...boards.filter((board) => !matchingBoards.includes(board)).map((board) => ({ board })),
  ];
}
