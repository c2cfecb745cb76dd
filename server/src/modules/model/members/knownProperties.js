const TEKLA = /tekla/i;
const NOT_TEKLA = /^(?!.*tekla)/i;
/** The weight of a whole member, which some exporters repeat on each of its parts. */
export const WHOLE_WEIGHT =
  /\.(Assembly\/Cast unit weight|Assembly[ _]?weight|Gewicht Baugruppe|Member_(Net_)?Weight|Total[ _]?weight)$/i;

/**
 * Where exporters put each field, best first. A key is "Set.Property", and "Element" is the set of an
 * element's own attributes. An entry is a pattern for the key, or [pattern, pattern for the exporter].
 */
const KNOWN = {
  mark: [
    /\.Assembly\/Cast unit Mark$/i,
    /\.(Assembly[ _]?(mark|pos|position|number|no\.?)|Member_Piecemark|Ship(ping)?[ _]?mark)$/i,
    /^Baugruppe\.Position$|\.(Position Baugruppe|Baugruppenposition|Hauptposition)$/i,
    /\.(부재 ?(번호|마크)|제품 ?(번호|마크)|어셈블리 ?(번호|마크)|Merknummer|Repère( d.assemblage)?)$/i,
    /^Pset_ElementAssemblyCommon\.Reference$/,
    /\.(Main ?Part ?Mark|Piece[ _]?mark|Mark|Kennzeichen|마크)$/i,
    // Elsewhere the tag is the program's own id for the element.
    [/^Element\.Tag$/, TEKLA],
    /\.(Part[ _]?(mark|pos)|Single ?Part ?Mark)$/i,
  ],
  drawingNo: [
    /^Baugruppe\.Zeichnung$/i,
    /\.((Assembly[ _]?)?Drawing[ _]?(number|no\.?|name)?|Detail[ _]?Sheet|Zeichnungsnummer|도면 ?번호)$/i,
  ],
  profile: [
    /^Tekla Common\.Profile$|^Baugruppe\.Hauptteil$|^Profil\.Profil$/i,
    /^(?!.*InternalData).*\.(Profile?|Profile[ _]?name|Profielnummer \(Profile\)|Cross_Section|Section[ _]?(size|name)|규격)$/i,
    [/^Element\.(Description|ObjectType)$/, TEKLA],
    // Tekla puts the part's mark here.
    [/^Pset_(Beam|Column|Member|Plate)Common\.Reference$/, NOT_TEKLA],
    /^Element\.Section$/,
    /^Element\.Description$/,
    /^Element\.ObjectType$/,
  ],
  phase: [
    /^Tekla Common\.Phase$|^Baugruppe\.Teilsystem$/i,
    /\.((Assembly[ _]?)?Phase|Teilsystem|Fase|Sequence|Lot([ _]?(number|phase))?|Lot\/Phase|절주|공구)$/i,
  ],
  weight: [
    /^Tekla Quantity\.Weight$/i,
    /\.(Weight|Gewicht|Elementgewicht|Mass[ae]?|Poids|Peso|중량|무게)( ?[([](kg|t|lbs?)[)\]])?$/i,
    /\.(Net[ _]?Weight|Weight[ _]net|Gewicht netto)$/i,
    /\.Gross[ _]?Weight$/i,
    WHOLE_WEIGHT,
  ],
};

export const FIELDS = Object.keys(KNOWN);

/** For each key, how good it is for the field: 0 for the person's choice, Infinity for no use. */
export function rankKeys(field, keys, exporter, chosen) {
  if (chosen === null) return keys.map(() => Infinity);
  const patterns = KNOWN[field]
    .map((entry) => [entry].flat())
    .filter(([, exporters]) => !exporters || exporters.test(exporter ?? ''));
  return keys.map((key, index) => {
    if (key === chosen) return 0;
    const rank = patterns.findIndex(([pattern]) => pattern.test(key));
    // Keys that match one pattern rank in the file's order, so that there is always one best.
    return rank < 0 ? Infinity : rank + 1 + index / keys.length;
  });
}
