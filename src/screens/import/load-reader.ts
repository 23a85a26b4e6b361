/** The parsers stay out of the start-up bundle. */
export const loadReader = () => import('@/domain/import/read-file');
