interface Strings {
    [key: string]: string | Strings
}

type Translated<English> = { [Key in keyof English]: English[Key] extends string ? string : Translated<English[Key]> }

/** A feature's strings. The compiler checks that German has every key that English has. */
export const bilingual = <const English extends Strings>(
    en: English,
    de: Translated<English>
): { en: English; de: Translated<English> } => ({ en, de })
