/** The same for "Münster-Süd", "muenster sued" and "Munster Sud". */
export const plainWords = (text: string): string[] =>
    text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/([aou])e/g, '$1')
        .replaceAll('ß', 'ss')
        .match(/[a-z\d]+/g) ?? []
