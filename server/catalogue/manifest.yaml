# The reference images that a new server starts with. docs/catalogue.md describes the format.
# They are computer-drawn and model-labelled, and no veterinarian has reviewed them.
# Text that several images share is written once (&name) and then referred to (*name).
credit: PluckScore
isIllustration: true
images:
  - file: lung-normal.webp
    condition: pneumonia
    trueValues: {}
    isThumbnail: true
    label: &normal { en: Normal, es: Normal, de: Ohne Befund }
    caption:
      en: All seven lobes are pink and air-filled, with a smooth, shiny pleura and open fissures.
      es: Los siete lóbulos están rosados y aireados, con la pleura lisa y brillante y las cisuras libres.
      de: Alle sieben Lappen sind rosa und lufthaltig, die Pleura ist glatt und glänzend, die Lappenspalten sind frei.
  - file: lung-pneumonia-1.webp
    condition: pneumonia
    trueValues: { lobes: { middleLeft: 10, middleRight: 15 } }
    label: { en: Lobe tips only, es: Solo las puntas, de: Nur Lappenspitzen }
    caption:
      en: 'Only the tips of the middle lobes are dark. Check the tips first: consolidation often starts there.'
      es: 'Solo están oscuras las puntas de los lóbulos medios. Revise primero las puntas: ahí suele empezar la consolidación.'
      de: 'Nur die Spitzen der Mittellappen sind dunkel. Prüfen Sie die Spitzen zuerst: Dort beginnt die Verdichtung oft.'
  - file: lung-pneumonia-2.webp
    condition: pneumonia
    trueValues: { lobes: { cranialLeft: 10, cranialRight: 15, middleLeft: 30, middleRight: 35 } }
    label: { en: Mild, es: Leve, de: Geringgradig }
    caption:
      en: The cranial and middle lobes are affected from their tips inwards. The caudal lobes are clear.
      es: Los lóbulos craneales y medios están afectados desde la punta hacia dentro. Los caudales están limpios.
      de: Spitzen- und Mittellappen sind von der Spitze her betroffen. Die Hauptlappen sind frei.
  - file: lung-pneumonia-3.webp
    condition: pneumonia
    trueValues:
      {
        lobes:
          {
            cranialLeft: 30,
            cranialRight: 35,
            middleLeft: 45,
            middleRight: 55,
            caudalRight: 6,
            accessory: 15,
          },
      }
    label: { en: Moderate, es: Moderada, de: Mittelgradig }
    caption:
      en: Greyish lesions are older ones. Do not miss the small patches on the right caudal and accessory lobes.
      es: Las lesiones grisáceas son más antiguas. No pase por alto los focos pequeños del lóbulo caudal derecho y del accesorio.
      de: Gräuliche Herde sind älter. Übersehen Sie nicht die kleinen Herde am rechten Hauptlappen und am Anhangslappen.
  - file: lung-pneumonia-4.webp
    condition: pneumonia
    trueValues:
      {
        lobes:
          {
            cranialLeft: 45,
            cranialRight: 55,
            middleLeft: 70,
            middleRight: 70,
            caudalLeft: 10,
            caudalRight: 12,
            accessory: 35,
          },
      }
    label: { en: Cranioventral, es: Craneoventral, de: Kranioventral }
    caption:
      en: 'The typical cranioventral pattern: both sides are affected, and the lesions have reached the front edge of the caudal lobes.'
      es: 'Patrón craneoventral típico: ambos lados están afectados y las lesiones alcanzan el borde craneal de los lóbulos caudales.'
      de: 'Das typische kranioventrale Muster: Beide Seiten sind betroffen, die Herde erreichen den Vorderrand der Hauptlappen.'
  - file: lung-pneumonia-5.webp
    condition: pneumonia
    trueValues:
      {
        lobes:
          {
            cranialLeft: 70,
            cranialRight: 85,
            middleLeft: 90,
            middleRight: 95,
            caudalLeft: 17,
            caudalRight: 30,
            accessory: 55,
          },
      }
    label: { en: Severe, es: Grave, de: Hochgradig }
    caption:
      en: Little pink tissue is left in the cranial and middle lobes. Score each lobe on its own, not the overall impression.
      es: Queda poco tejido rosado en los lóbulos craneales y medios. Puntúe cada lóbulo por separado, no la impresión general.
      de: In Spitzen- und Mittellappen ist kaum rosa Gewebe übrig. Bewerten Sie jeden Lappen einzeln, nicht den Gesamteindruck.
  - file: lung-pneumonia-6.webp
    condition: pneumonia
    trueValues:
      {
        lobes:
          {
            cranialLeft: 95,
            cranialRight: 100,
            middleLeft: 100,
            middleRight: 100,
            caudalLeft: 35,
            caudalRight: 45,
            accessory: 90,
          },
      }
    label: { en: Very severe, es: Muy grave, de: Höchstgradig }
    caption:
      en: Only the back of the caudal lobes still holds air. The dark red colour suggests a recent lesion.
      es: Solo la parte posterior de los lóbulos caudales conserva aire. El color rojo oscuro sugiere una lesión reciente.
      de: Nur der hintere Teil der Hauptlappen ist noch lufthaltig. Die dunkelrote Farbe spricht für einen frischen Prozess.
  - file: lung-pleurisy-0.webp
    condition: pleurisy
    trueValues: { pleurisy: 0 }
    isThumbnail: true
    label: { en: Smooth pleura, es: Pleura lisa, de: Glatte Pleura }
    caption:
      en: The backs of both caudal lobes are smooth and shiny, with no tags or tears. The white streaks are reflections.
      es: El dorso de ambos lóbulos caudales es liso y brillante, sin bridas ni desgarros. Los trazos blancos son reflejos.
      de: Beide Hauptlappen sind dorsal glatt und glänzend, ohne Zotten oder Einrisse. Die weißen Streifen sind Lichtreflexe.
  - file: lung-pleurisy-1.webp
    condition: pleurisy
    trueValues: { pleurisy: 1 }
    isThumbnail: true
    label: &pleurisy1 { en: Between the lobes, es: Entre los lóbulos, de: Zwischen den Lappen }
    caption: &pleurisy1Caption
      en: Fine white strands bridge the fissures of the cranial and middle lobes. The backs of the caudal lobes are free.
      es: Finas bridas blancas unen las cisuras de los lóbulos craneales y medios. El dorso de los lóbulos caudales está libre.
      de: Feine weiße Stränge überbrücken die Spalten der Spitzen- und Mittellappen. Dorsal sind die Hauptlappen frei.
  - file: lung-pleurisy-1-b.webp
    condition: pleurisy
    trueValues: { pleurisy: 1, lobes: { middleLeft: 15, middleRight: 30 } }
    label: *pleurisy1
    caption: *pleurisy1Caption
  - file: lung-pleurisy-1-c.webp
    condition: pleurisy
    trueValues:
      {
        pleurisy: 1,
        lobes:
          {
            cranialLeft: 30,
            cranialRight: 35,
            middleLeft: 55,
            middleRight: 45,
            caudalRight: 6,
            accessory: 15,
          },
      }
    label: *pleurisy1
    caption: *pleurisy1Caption
  - file: lung-pleurisy-1-d.webp
    condition: pleurisy
    trueValues: { pleurisy: 1, lobes: { caudalLeft: 12, caudalRight: 15 } }
    label: *pleurisy1
    caption: *pleurisy1Caption
  - file: lung-pleurisy-2.webp
    condition: pleurisy
    trueValues: { pleurisy: 2 }
    isThumbnail: true
    label: &pleurisy2 { en: One focal patch, es: Un foco, de: Ein Herd }
    caption: &pleurisy2Caption
      en: One patch of fibrous tags on the back of one caudal lobe, torn where it stuck to the chest wall.
      es: Un foco de bridas fibrosas en el dorso de un lóbulo caudal, desgarrado donde se adhería a la pared costal.
      de: Ein bindegewebiger Herd dorsal auf einem Hauptlappen, eingerissen, wo er mit der Brustwand verwachsen war.
  - file: lung-pleurisy-2-b.webp
    condition: pleurisy
    trueValues: { pleurisy: 2, lobes: { middleLeft: 15, middleRight: 30 } }
    label: *pleurisy2
    caption: *pleurisy2Caption
  - file: lung-pleurisy-2-c.webp
    condition: pleurisy
    trueValues:
      {
        pleurisy: 2,
        lobes:
          {
            cranialLeft: 30,
            cranialRight: 35,
            middleLeft: 55,
            middleRight: 45,
            caudalRight: 6,
            accessory: 15,
          },
      }
    label: *pleurisy2
    caption: *pleurisy2Caption
  - file: lung-pleurisy-2-d.webp
    condition: pleurisy
    trueValues:
      {
        pleurisy: 2,
        lobes:
          {
            cranialLeft: 55,
            cranialRight: 70,
            middleLeft: 70,
            middleRight: 85,
            caudalLeft: 10,
            caudalRight: 10,
            accessory: 35,
          },
      }
    label: *pleurisy2
    caption: *pleurisy2Caption
  - file: lung-pleurisy-3.webp
    condition: pleurisy
    trueValues: { pleurisy: 3 }
    isThumbnail: true
    label: &pleurisy3 { en: Focal on both sides, es: Focos en ambos lados, de: Herde beidseits }
    caption: &pleurisy3Caption
      en: Each caudal lobe has a focal patch. Two sides raise the grade, although neither patch is large.
      es: Cada lóbulo caudal tiene un foco. Al ser bilateral sube el grado, aunque ningún foco sea grande.
      de: Jeder Hauptlappen trägt einen Herd. Beidseitigkeit erhöht den Grad, auch wenn kein Herd groß ist.
  - file: lung-pleurisy-3-unilateral.webp
    condition: pleurisy
    trueValues: { pleurisy: 3 }
    label: &pleurisy3Unilateral
      en: Extensive on one side
      es: Extensa en un lado
      de: Einseitig großflächig
    caption: &pleurisy3UnilateralCaption
      en: Adhesions cover at least a third of one caudal lobe. The other caudal lobe is free.
      es: Las adherencias cubren al menos un tercio de un lóbulo caudal. El otro está libre.
      de: Verwachsungen bedecken mindestens ein Drittel eines Hauptlappens. Der andere ist frei.
  - file: lung-pleurisy-3-b.webp
    condition: pleurisy
    trueValues: { pleurisy: 3, lobes: { middleLeft: 15, middleRight: 30 } }
    label: *pleurisy3
    caption: *pleurisy3Caption
  - file: lung-pleurisy-3-c.webp
    condition: pleurisy
    trueValues:
      {
        pleurisy: 3,
        lobes:
          {
            cranialLeft: 30,
            cranialRight: 35,
            middleLeft: 55,
            middleRight: 45,
            caudalRight: 6,
            accessory: 15,
          },
      }
    label: *pleurisy3Unilateral
    caption: *pleurisy3UnilateralCaption
  - file: lung-pleurisy-3-d.webp
    condition: pleurisy
    trueValues:
      {
        pleurisy: 3,
        lobes:
          { cranialLeft: 15, cranialRight: 30, middleLeft: 70, middleRight: 35, accessory: 35 },
      }
    label: *pleurisy3
    caption: *pleurisy3Caption
  - file: lung-pleurisy-4.webp
    condition: pleurisy
    trueValues: { pleurisy: 4 }
    isThumbnail: true
    label: &pleurisy4 { en: Both caudal lobes, es: Ambos lóbulos caudales, de: Beide Hauptlappen }
    caption: &pleurisy4Caption
      en: Adhesions cover at least a third of each caudal lobe, with tears from removing the pluck.
      es: Las adherencias cubren al menos un tercio de cada lóbulo caudal, con desgarros de la evisceración.
      de: Verwachsungen bedecken mindestens ein Drittel jedes Hauptlappens, mit Einrissen von der Entnahme des Geschlinges.
  - file: lung-pleurisy-4-b.webp
    condition: pleurisy
    trueValues: { pleurisy: 4, lobes: { middleLeft: 15, middleRight: 30 } }
    label: *pleurisy4
    caption: *pleurisy4Caption
  - file: lung-pleurisy-4-c.webp
    condition: pleurisy
    trueValues:
      {
        pleurisy: 4,
        lobes:
          {
            cranialLeft: 30,
            cranialRight: 35,
            middleLeft: 55,
            middleRight: 45,
            caudalRight: 6,
            accessory: 15,
          },
      }
    label: *pleurisy4
    caption: *pleurisy4Caption
  - file: lung-pleurisy-4-d.webp
    condition: pleurisy
    trueValues:
      {
        pleurisy: 4,
        lobes:
          { cranialLeft: 70, cranialRight: 55, middleLeft: 90, middleRight: 70, accessory: 55 },
      }
    label: *pleurisy4
    caption: *pleurisy4Caption
  - file: lung-aspiration.webp
    condition: aspiration
    trueValues: {}
    label: { en: Blood aspiration, es: Aspiración de sangre, de: Blutaspiration }
    caption: &aspirationCaption
      en: 'Bright red lobules are scattered like a chequerboard and stay soft and level. This is blood inhaled at slaughter: do not score it.'
      es: 'Lobulillos de color rojo vivo, dispersos como un damero, blandos y sin deprimir. Es sangre aspirada en el sacrificio: no se puntúa.'
      de: 'Hellrote Läppchen liegen schachbrettartig verstreut, weich und nicht eingesunken. Das ist bei der Schlachtung aspiriertes Blut: nicht bewerten.'
  - file: lung-aspiration-pneumonia.webp
    condition: aspiration
    trueValues: { lobes: { cranialRight: 30, middleLeft: 35, middleRight: 55 } }
    label: { en: Aspiration and pneumonia, es: Aspiración y neumonía, de: Aspiration und Pneumonie }
    caption:
      en: Score the joined, plum-coloured areas at the lobe tips. Leave out the scattered bright red lobules.
      es: Puntúe las zonas confluentes de color ciruela en las puntas. No cuente los lobulillos dispersos de color rojo vivo.
      de: Bewerten Sie die zusammenhängenden, pflaumenfarbenen Bezirke an den Spitzen, nicht die verstreuten hellroten Läppchen.
  - file: lung-middle-right-aspiration.webp
    condition: lobeAspiration
    trueValues: { lobeCode: middleRight, percent: 0 }
    label: &middleRight
      en: Right middle lobe
      es: Lóbulo medio derecho
      de: Rechter Mittellappen
    caption: *aspirationCaption
  - file: lung-cranial-left-aspiration.webp
    condition: lobeAspiration
    trueValues: { lobeCode: cranialLeft, percent: 0 }
    label: &cranialLeft
      en: Left cranial lobe
      es: Lóbulo craneal izquierdo
      de: Linker Spitzenlappen
    caption: *aspirationCaption
  - file: lung-caudal-left-aspiration.webp
    condition: lobeAspiration
    trueValues: { lobeCode: caudalLeft, percent: 0 }
    label: &caudalLeft { en: Left caudal lobe, es: Lóbulo caudal izquierdo, de: Linker Hauptlappen }
    caption: *aspirationCaption
  - file: lung-cranial-right-aspiration.webp
    condition: lobeAspiration
    trueValues: { lobeCode: cranialRight, percent: 0 }
    label: &cranialRight
      en: Right cranial lobe
      es: Lóbulo craneal derecho
      de: Rechter Spitzenlappen
    caption: *aspirationCaption
  - file: lung-cranial-left-0.webp
    condition: lobe
    trueValues: { lobeCode: cranialLeft, percent: 0 }
    isThumbnail: true
    label: *cranialLeft
    caption: &lobeNormal
      en: Evenly pink and air-filled, with a fine lobular pattern. The white streaks are reflections.
      es: Rosado uniforme y aireado, con un fino dibujo lobulillar. Los trazos blancos son reflejos.
      de: Gleichmäßig rosa und lufthaltig, mit feiner Läppchenzeichnung. Die weißen Streifen sind Lichtreflexe.
  - file: lung-cranial-left-10.webp
    condition: lobe
    trueValues: { lobeCode: cranialLeft, percent: 10 }
    isThumbnail: true
    label: *cranialLeft
    caption: &lobeEdge
      en: A few dark, sunken lobules at the edge, sharply set off from the pink tissue. Even a small firm patch counts.
      es: Unos pocos lobulillos oscuros y deprimidos en el borde, bien delimitados del tejido rosado. Incluso un foco firme pequeño cuenta.
      de: Wenige dunkle, eingesunkene Läppchen am Rand, scharf vom rosa Gewebe abgesetzt. Auch ein kleiner derber Herd zählt.
  - file: lung-cranial-left-12.webp
    condition: lobe
    trueValues: { lobeCode: cranialLeft, percent: 12 }
    label: *cranialLeft
    caption: *lobeEdge
  - file: lung-cranial-left-25.webp
    condition: lobe
    trueValues: { lobeCode: cranialLeft, percent: 25 }
    isThumbnail: true
    label: *cranialLeft
    caption: &lobeQuarter
      en: 'A quarter of the lobe is consolidated. Halve the lobe by eye, then halve it again: the lesion just fills one part.'
      es: 'Un cuarto del lóbulo está consolidado. Divida el lóbulo a ojo en dos mitades y otra vez en dos: la lesión llena justo una parte.'
      de: 'Ein Viertel des Lappens ist verdichtet. Halbieren Sie den Lappen gedanklich zweimal: Der Herd füllt gerade einen Teil.'
  - file: lung-cranial-left-35.webp
    condition: lobe
    trueValues: { lobeCode: cranialLeft, percent: 35 }
    isThumbnail: true
    label: *cranialLeft
    caption: &lobeThird
      en: About a third is consolidated. The border follows the lobules, and most of the lobe is still pink.
      es: Alrededor de un tercio está consolidado. El límite sigue los lobulillos y la mayor parte del lóbulo sigue rosada.
      de: Etwa ein Drittel ist verdichtet. Die Grenze folgt den Läppchen, der größere Teil des Lappens ist noch rosa.
  - file: lung-cranial-left-44.webp
    condition: lobe
    trueValues: { lobeCode: cranialLeft, percent: 44 }
    label: *cranialLeft
    caption: &lobeUnderHalf
      en: 'Just under half is consolidated. Compare the two areas: the pink one is still slightly larger.'
      es: 'Algo menos de la mitad está consolidada. Compare las dos zonas: la rosada aún es un poco mayor.'
      de: 'Knapp die Hälfte ist verdichtet. Vergleichen Sie beide Flächen: Die rosa Fläche ist noch etwas größer.'
  - file: lung-cranial-left-50.webp
    condition: lobe
    trueValues: { lobeCode: cranialLeft, percent: 50 }
    isThumbnail: true
    label: *cranialLeft
    caption: &lobeHalf
      en: Consolidated and pink areas are equal. Judge the area, not how far the lesion reaches along the lobe.
      es: La zona consolidada y la rosada son iguales. Valore la superficie, no hasta dónde llega la lesión a lo largo del lóbulo.
      de: Verdichtete und rosa Fläche sind gleich groß. Beurteilen Sie die Fläche, nicht wie weit der Herd in den Lappen reicht.
  - file: lung-cranial-left-70.webp
    condition: lobe
    trueValues: { lobeCode: cranialLeft, percent: 70 }
    isThumbnail: true
    label: *cranialLeft
    caption: &lobeTwoThirds
      en: About two thirds are consolidated. It is easier to estimate the pink remainder and subtract it.
      es: Unos dos tercios están consolidados. Es más fácil estimar el resto rosado y restarlo.
      de: Etwa zwei Drittel sind verdichtet. Leichter ist es, den rosa Rest zu schätzen und abzuziehen.
  - file: lung-cranial-left-71.webp
    condition: lobe
    trueValues: { lobeCode: cranialLeft, percent: 71 }
    label: *cranialLeft
    caption: *lobeTwoThirds
  - file: lung-cranial-left-84.webp
    condition: lobe
    trueValues: { lobeCode: cranialLeft, percent: 84 }
    label: *cranialLeft
    caption: &lobeMost
      en: Nearly the whole lobe is firm and airless. Only a small pink area is left, farthest from where the lesion began.
      es: Casi todo el lóbulo está firme y sin aire. Solo queda una pequeña zona rosada, la más alejada del inicio de la lesión.
      de: Fast der ganze Lappen ist derb und luftleer. Nur fern vom Ausgangspunkt des Herdes bleibt ein kleiner rosa Bezirk.
  - file: lung-cranial-left-90.webp
    condition: lobe
    trueValues: { lobeCode: cranialLeft, percent: 90 }
    isThumbnail: true
    label: *cranialLeft
    caption: *lobeMost
  - file: lung-cranial-left-100.webp
    condition: lobe
    trueValues: { lobeCode: cranialLeft, percent: 100 }
    isThumbnail: true
    label: *cranialLeft
    caption: &lobeWhole
      en: The whole lobe is consolidated, up to its fissures. No pink lobule is left.
      es: Todo el lóbulo está consolidado, hasta las cisuras. No queda ningún lobulillo rosado.
      de: Der ganze Lappen ist bis zu den Lappenspalten verdichtet. Kein rosa Läppchen ist übrig.
  - file: lung-cranial-right-0.webp
    condition: lobe
    trueValues: { lobeCode: cranialRight, percent: 0 }
    isThumbnail: true
    label: *cranialRight
    caption: *lobeNormal
  - file: lung-cranial-right-10.webp
    condition: lobe
    trueValues: { lobeCode: cranialRight, percent: 10 }
    isThumbnail: true
    label: *cranialRight
    caption: *lobeEdge
  - file: lung-cranial-right-17.webp
    condition: lobe
    trueValues: { lobeCode: cranialRight, percent: 17 }
    label: *cranialRight
    caption: *lobeEdge
  - file: lung-cranial-right-25.webp
    condition: lobe
    trueValues: { lobeCode: cranialRight, percent: 25 }
    isThumbnail: true
    label: *cranialRight
    caption: *lobeQuarter
  - file: lung-cranial-right-35.webp
    condition: lobe
    trueValues: { lobeCode: cranialRight, percent: 35 }
    isThumbnail: true
    label: *cranialRight
    caption: *lobeThird
  - file: lung-cranial-right-50.webp
    condition: lobe
    trueValues: { lobeCode: cranialRight, percent: 50 }
    isThumbnail: true
    label: *cranialRight
    caption: *lobeHalf
  - file: lung-cranial-right-54.webp
    condition: lobe
    trueValues: { lobeCode: cranialRight, percent: 54 }
    label: *cranialRight
    caption: &lobeOverHalf
      en: 'Just over half is consolidated. Compare the two areas: the dark one is slightly larger.'
      es: 'Algo más de la mitad está consolidada. Compare las dos zonas: la oscura es un poco mayor.'
      de: 'Gut die Hälfte ist verdichtet. Vergleichen Sie beide Flächen: Die dunkle Fläche ist etwas größer.'
  - file: lung-cranial-right-70.webp
    condition: lobe
    trueValues: { lobeCode: cranialRight, percent: 70 }
    isThumbnail: true
    label: *cranialRight
    caption: *lobeTwoThirds
  - file: lung-cranial-right-90.webp
    condition: lobe
    trueValues: { lobeCode: cranialRight, percent: 90 }
    isThumbnail: true
    label: *cranialRight
    caption: *lobeMost
  - file: lung-cranial-right-94.webp
    condition: lobe
    trueValues: { lobeCode: cranialRight, percent: 94 }
    label: *cranialRight
    caption: *lobeMost
  - file: lung-cranial-right-100.webp
    condition: lobe
    trueValues: { lobeCode: cranialRight, percent: 100 }
    isThumbnail: true
    label: *cranialRight
    caption: *lobeWhole
  - file: lung-middle-left-0.webp
    condition: lobe
    trueValues: { lobeCode: middleLeft, percent: 0 }
    isThumbnail: true
    label: &middleLeft { en: Left middle lobe, es: Lóbulo medio izquierdo, de: Linker Mittellappen }
    caption: *lobeNormal
  - file: lung-middle-left-10.webp
    condition: lobe
    trueValues: { lobeCode: middleLeft, percent: 10 }
    isThumbnail: true
    label: *middleLeft
    caption: *lobeEdge
  - file: lung-middle-left-25.webp
    condition: lobe
    trueValues: { lobeCode: middleLeft, percent: 25 }
    isThumbnail: true
    label: *middleLeft
    caption: *lobeQuarter
  - file: lung-middle-left-28.webp
    condition: lobe
    trueValues: { lobeCode: middleLeft, percent: 28 }
    label: *middleLeft
    caption: *lobeThird
  - file: lung-middle-left-35.webp
    condition: lobe
    trueValues: { lobeCode: middleLeft, percent: 35 }
    isThumbnail: true
    label: *middleLeft
    caption: *lobeThird
  - file: lung-middle-left-50.webp
    condition: lobe
    trueValues: { lobeCode: middleLeft, percent: 50 }
    isThumbnail: true
    label: *middleLeft
    caption: *lobeHalf
  - file: lung-middle-left-57.webp
    condition: lobe
    trueValues: { lobeCode: middleLeft, percent: 57 }
    label: *middleLeft
    caption: *lobeOverHalf
  - file: lung-middle-left-70.webp
    condition: lobe
    trueValues: { lobeCode: middleLeft, percent: 70 }
    isThumbnail: true
    label: *middleLeft
    caption: *lobeTwoThirds
  - file: lung-middle-left-83.webp
    condition: lobe
    trueValues: { lobeCode: middleLeft, percent: 83 }
    label: *middleLeft
    caption: *lobeMost
  - file: lung-middle-left-90.webp
    condition: lobe
    trueValues: { lobeCode: middleLeft, percent: 90 }
    isThumbnail: true
    label: *middleLeft
    caption: *lobeMost
  - file: lung-middle-left-100.webp
    condition: lobe
    trueValues: { lobeCode: middleLeft, percent: 100 }
    isThumbnail: true
    label: *middleLeft
    caption: *lobeWhole
  - file: lung-middle-right-0.webp
    condition: lobe
    trueValues: { lobeCode: middleRight, percent: 0 }
    isThumbnail: true
    label: *middleRight
    caption: *lobeNormal
  - file: lung-middle-right-6.webp
    condition: lobe
    trueValues: { lobeCode: middleRight, percent: 6 }
    label: *middleRight
    caption: *lobeEdge
  - file: lung-middle-right-10.webp
    condition: lobe
    trueValues: { lobeCode: middleRight, percent: 10 }
    isThumbnail: true
    label: *middleRight
    caption: *lobeEdge
  - file: lung-middle-right-25.webp
    condition: lobe
    trueValues: { lobeCode: middleRight, percent: 25 }
    isThumbnail: true
    label: *middleRight
    caption: *lobeQuarter
  - file: lung-middle-right-35.webp
    condition: lobe
    trueValues: { lobeCode: middleRight, percent: 35 }
    isThumbnail: true
    label: *middleRight
    caption: *lobeThird
  - file: lung-middle-right-37.webp
    condition: lobe
    trueValues: { lobeCode: middleRight, percent: 37 }
    label: *middleRight
    caption: *lobeThird
  - file: lung-middle-right-50.webp
    condition: lobe
    trueValues: { lobeCode: middleRight, percent: 50 }
    isThumbnail: true
    label: *middleRight
    caption: *lobeHalf
  - file: lung-middle-right-69.webp
    condition: lobe
    trueValues: { lobeCode: middleRight, percent: 69 }
    label: *middleRight
    caption: *lobeTwoThirds
  - file: lung-middle-right-70.webp
    condition: lobe
    trueValues: { lobeCode: middleRight, percent: 70 }
    isThumbnail: true
    label: *middleRight
    caption: *lobeTwoThirds
  - file: lung-middle-right-90.webp
    condition: lobe
    trueValues: { lobeCode: middleRight, percent: 90 }
    isThumbnail: true
    label: *middleRight
    caption: *lobeMost
  - file: lung-middle-right-100.webp
    condition: lobe
    trueValues: { lobeCode: middleRight, percent: 100 }
    isThumbnail: true
    label: *middleRight
    caption: *lobeWhole
  - file: lung-caudal-left-0.webp
    condition: lobe
    trueValues: { lobeCode: caudalLeft, percent: 0 }
    isThumbnail: true
    label: *caudalLeft
    caption: *lobeNormal
  - file: lung-caudal-left-10.webp
    condition: lobe
    trueValues: { lobeCode: caudalLeft, percent: 10 }
    isThumbnail: true
    label: *caudalLeft
    caption: *lobeEdge
  - file: lung-caudal-left-25.webp
    condition: lobe
    trueValues: { lobeCode: caudalLeft, percent: 25 }
    isThumbnail: true
    label: *caudalLeft
    caption: *lobeQuarter
  - file: lung-caudal-left-33.webp
    condition: lobe
    trueValues: { lobeCode: caudalLeft, percent: 33 }
    label: *caudalLeft
    caption: *lobeThird
  - file: lung-caudal-left-35.webp
    condition: lobe
    trueValues: { lobeCode: caudalLeft, percent: 35 }
    isThumbnail: true
    label: *caudalLeft
    caption: *lobeThird
  - file: lung-caudal-left-50.webp
    condition: lobe
    trueValues: { lobeCode: caudalLeft, percent: 50 }
    isThumbnail: true
    label: *caudalLeft
    caption: *lobeHalf
  - file: lung-caudal-left-63.webp
    condition: lobe
    trueValues: { lobeCode: caudalLeft, percent: 63 }
    label: *caudalLeft
    caption: *lobeTwoThirds
  - file: lung-caudal-left-70.webp
    condition: lobe
    trueValues: { lobeCode: caudalLeft, percent: 70 }
    isThumbnail: true
    label: *caudalLeft
    caption: *lobeTwoThirds
  - file: lung-caudal-left-90.webp
    condition: lobe
    trueValues: { lobeCode: caudalLeft, percent: 90 }
    isThumbnail: true
    label: *caudalLeft
    caption: *lobeMost
  - file: lung-caudal-left-100.webp
    condition: lobe
    trueValues: { lobeCode: caudalLeft, percent: 100 }
    isThumbnail: true
    label: *caudalLeft
    caption: *lobeWhole
  - file: lung-caudal-right-0.webp
    condition: lobe
    trueValues: { lobeCode: caudalRight, percent: 0 }
    isThumbnail: true
    label: &caudalRight
      en: Right caudal lobe
      es: Lóbulo caudal derecho
      de: Rechter Hauptlappen
    caption: *lobeNormal
  - file: lung-caudal-right-10.webp
    condition: lobe
    trueValues: { lobeCode: caudalRight, percent: 10 }
    isThumbnail: true
    label: *caudalRight
    caption: *lobeEdge
  - file: lung-caudal-right-15.webp
    condition: lobe
    trueValues: { lobeCode: caudalRight, percent: 15 }
    label: *caudalRight
    caption: *lobeEdge
  - file: lung-caudal-right-25.webp
    condition: lobe
    trueValues: { lobeCode: caudalRight, percent: 25 }
    isThumbnail: true
    label: *caudalRight
    caption: *lobeQuarter
  - file: lung-caudal-right-35.webp
    condition: lobe
    trueValues: { lobeCode: caudalRight, percent: 35 }
    isThumbnail: true
    label: *caudalRight
    caption: *lobeThird
  - file: lung-caudal-right-46.webp
    condition: lobe
    trueValues: { lobeCode: caudalRight, percent: 46 }
    label: *caudalRight
    caption: *lobeUnderHalf
  - file: lung-caudal-right-50.webp
    condition: lobe
    trueValues: { lobeCode: caudalRight, percent: 50 }
    isThumbnail: true
    label: *caudalRight
    caption: *lobeHalf
  - file: lung-caudal-right-70.webp
    condition: lobe
    trueValues: { lobeCode: caudalRight, percent: 70 }
    isThumbnail: true
    label: *caudalRight
    caption: *lobeTwoThirds
  - file: lung-caudal-right-90.webp
    condition: lobe
    trueValues: { lobeCode: caudalRight, percent: 90 }
    isThumbnail: true
    label: *caudalRight
    caption: *lobeMost
  - file: lung-caudal-right-96.webp
    condition: lobe
    trueValues: { lobeCode: caudalRight, percent: 96 }
    label: *caudalRight
    caption: *lobeMost
  - file: lung-caudal-right-100.webp
    condition: lobe
    trueValues: { lobeCode: caudalRight, percent: 100 }
    isThumbnail: true
    label: *caudalRight
    caption: *lobeWhole
  - file: lung-accessory-0.webp
    condition: lobe
    trueValues: { lobeCode: accessory, percent: 0 }
    isThumbnail: true
    label: &accessory { en: Accessory lobe, es: Lóbulo accesorio, de: Anhangslappen }
    caption: *lobeNormal
  - file: lung-accessory-10.webp
    condition: lobe
    trueValues: { lobeCode: accessory, percent: 10 }
    isThumbnail: true
    label: *accessory
    caption: *lobeEdge
  - file: lung-accessory-25.webp
    condition: lobe
    trueValues: { lobeCode: accessory, percent: 25 }
    isThumbnail: true
    label: *accessory
    caption: *lobeQuarter
  - file: lung-accessory-31.webp
    condition: lobe
    trueValues: { lobeCode: accessory, percent: 31 }
    label: *accessory
    caption: *lobeThird
  - file: lung-accessory-35.webp
    condition: lobe
    trueValues: { lobeCode: accessory, percent: 35 }
    isThumbnail: true
    label: *accessory
    caption: *lobeThird
  - file: lung-accessory-50.webp
    condition: lobe
    trueValues: { lobeCode: accessory, percent: 50 }
    isThumbnail: true
    label: *accessory
    caption: *lobeHalf
  - file: lung-accessory-64.webp
    condition: lobe
    trueValues: { lobeCode: accessory, percent: 64 }
    label: *accessory
    caption: *lobeTwoThirds
  - file: lung-accessory-70.webp
    condition: lobe
    trueValues: { lobeCode: accessory, percent: 70 }
    isThumbnail: true
    label: *accessory
    caption: *lobeTwoThirds
  - file: lung-accessory-90.webp
    condition: lobe
    trueValues: { lobeCode: accessory, percent: 90 }
    isThumbnail: true
    label: *accessory
    caption: *lobeMost
  - file: lung-accessory-95.webp
    condition: lobe
    trueValues: { lobeCode: accessory, percent: 95 }
    label: *accessory
    caption: *lobeMost
  - file: lung-accessory-100.webp
    condition: lobe
    trueValues: { lobeCode: accessory, percent: 100 }
    isThumbnail: true
    label: *accessory
    caption: *lobeWhole
  - file: intestine-grade-0.webp
    condition: ileitis
    trueValues: { ileitisGrade: 0 }
    isThumbnail: true
    label: { en: Thin wall, es: Pared fina, de: Dünne Wand }
    caption: &ileitis0Caption
      en: The mucosa is pale and smooth, the wall thin and pliable, and the lumen wide.
      es: La mucosa es pálida y lisa, la pared fina y flexible, y la luz amplia.
      de: Die Schleimhaut ist blass und glatt, die Wand dünn und geschmeidig, das Lumen weit.
  - file: intestine-grade-0-opening.webp
    condition: ileitis
    trueValues: { ileitisGrade: 0 }
    label: &opened
      en: Serosa and cut edge
      es: Serosa y borde de corte
      de: Serosa und Schnittrand
    caption: *ileitis0Caption
  - file: intestine-grade-0-mucosa.webp
    condition: ileitis
    trueValues: { ileitisGrade: 0 }
    label: &mucosa { en: Mucosa, es: Mucosa, de: Schleimhaut }
    caption: *ileitis0Caption
  - file: intestine-grade-0-section.webp
    condition: ileitis
    trueValues: { ileitisGrade: 0 }
    label: &section { en: Cross-section, es: Corte transversal, de: Querschnitt }
    caption: *ileitis0Caption
  - file: intestine-grade-1.webp
    condition: ileitis
    trueValues: { ileitisGrade: 1 }
    isThumbnail: true
    label: { en: Slight thickening, es: Engrosamiento leve, de: Leicht verdickt }
    caption: &ileitis1Caption
      en: The mucosa is reddened, with low folds. The wall is a little thicker, but the lumen is still wide.
      es: La mucosa está enrojecida, con pliegues bajos. La pared es algo más gruesa, pero la luz sigue amplia.
      de: Die Schleimhaut ist gerötet und flach gefältelt. Die Wand ist etwas dicker, das Lumen aber noch weit.
  - file: intestine-grade-1-opening.webp
    condition: ileitis
    trueValues: { ileitisGrade: 1 }
    label: *opened
    caption: *ileitis1Caption
  - file: intestine-grade-1-mucosa.webp
    condition: ileitis
    trueValues: { ileitisGrade: 1 }
    label: *mucosa
    caption: *ileitis1Caption
  - file: intestine-grade-1-section.webp
    condition: ileitis
    trueValues: { ileitisGrade: 1 }
    label: *section
    caption: *ileitis1Caption
  - file: intestine-grade-2.webp
    condition: ileitis
    trueValues: { ileitisGrade: 2 }
    isThumbnail: true
    label: { en: Ridged mucosa, es: Mucosa plegada, de: Gefaltete Schleimhaut }
    caption: &ileitis2Caption
      en: Deep, brain-like ridges thicken the wall and narrow the lumen. There is no membrane and no blood.
      es: Pliegues profundos, de aspecto cerebriforme, engrosan la pared y estrechan la luz. No hay membrana ni sangre.
      de: Tiefe, hirnwindungsartige Falten verdicken die Wand und engen das Lumen ein. Belag und Blut fehlen.
  - file: intestine-grade-2-opening.webp
    condition: ileitis
    trueValues: { ileitisGrade: 2 }
    label: *opened
    caption: *ileitis2Caption
  - file: intestine-grade-2-mucosa.webp
    condition: ileitis
    trueValues: { ileitisGrade: 2 }
    label: *mucosa
    caption: *ileitis2Caption
  - file: intestine-grade-2-section.webp
    condition: ileitis
    trueValues: { ileitisGrade: 2 }
    label: *section
    caption: *ileitis2Caption
  - file: intestine-grade-3.webp
    condition: ileitis
    trueValues: { ileitisGrade: 3 }
    isThumbnail: true
    label: { en: Necrotic membrane, es: Membrana necrótica, de: Nekrotischer Belag }
    caption: &necroticCaption
      en: A yellow-grey, crumbly membrane sticks to the thickened mucosa. The gut is as stiff as a hose.
      es: Una membrana friable de color gris amarillento se adhiere a la mucosa engrosada. El intestino está rígido como una manguera.
      de: Ein gelbgrauer, bröckeliger Belag haftet auf der verdickten Schleimhaut. Der Darm ist starr wie ein Gartenschlauch.
  - file: intestine-grade-3-clot.webp
    condition: ileitis
    trueValues: { ileitisGrade: 3 }
    label: { en: Blood clot, es: Coágulo de sangre, de: Blutkoagulum }
    caption: &clotCaption
      en: A dark clot fills the lumen of a thickened, deep red ileum, as in the acute haemorrhagic form.
      es: Un coágulo oscuro llena la luz de un íleon engrosado y de color rojo intenso, como en la forma hemorrágica aguda.
      de: Ein dunkles Koagulum füllt das Lumen des verdickten, tiefroten Ileums, wie bei der akuten hämorrhagischen Form.
  - file: intestine-grade-3-opening.webp
    condition: ileitis
    trueValues: { ileitisGrade: 3 }
    label: *opened
    caption: *necroticCaption
  - file: intestine-grade-3-mucosa.webp
    condition: ileitis
    trueValues: { ileitisGrade: 3 }
    label: *mucosa
    caption: *necroticCaption
  - file: intestine-grade-3-section.webp
    condition: ileitis
    trueValues: { ileitisGrade: 3 }
    label: *section
    caption: *clotCaption
  - file: heart-normal.webp
    condition: normalHeart
    trueValues: { severity: 0 }
    isThumbnail: true
    label: *normal
    caption:
      en: The surface is smooth and shiny and the muscle evenly red-brown. Cream fat along the grooves is normal.
      es: La superficie es lisa y brillante, y el músculo de un pardo rojizo uniforme. La grasa de los surcos es normal.
      de: Die Oberfläche ist glatt und glänzend, der Muskel gleichmäßig rotbraun. Helles Fett in den Furchen ist normal.
  - file: heart-pericarditis-mild.webp
    condition: pericarditis
    trueValues: { severity: 1 }
    isThumbnail: true
    label: &pericarditis
      en: Fibrinous pericarditis
      es: Pericarditis fibrinosa
      de: Fibrinöse Perikarditis
    caption:
      en: Thin, dull patches of fibrin lie on the surface. The muscle and vessels still show through.
      es: Finas placas mates de fibrina sobre la superficie. Aún se ven el músculo y los vasos.
      de: Dünne, matte Fibrinbeläge liegen auf der Oberfläche. Muskel und Gefäße scheinen noch durch.
  - file: heart-pericarditis-severe.webp
    condition: pericarditis
    trueValues: { severity: 2 }
    isThumbnail: true
    label: *pericarditis
    caption:
      en: A thick, shaggy layer of fibrin covers the whole heart and hides the vessels.
      es: Una capa gruesa y vellosa de fibrina cubre todo el corazón y oculta los vasos.
      de: Eine dicke, zottige Fibrinschicht bedeckt das ganze Herz und verdeckt die Gefäße (Zottenherz).
  - file: heart-myocarditis-mild.webp
    condition: myocarditis
    trueValues: { severity: 1 }
    label: &myocarditis { en: Myocarditis, es: Miocarditis, de: Myokarditis }
    caption:
      en: A few pale streaks follow the muscle fibres. They lie in the muscle, under a smooth surface.
      es: Unas pocas estrías pálidas siguen las fibras musculares. Están en el músculo, bajo una superficie lisa.
      de: Wenige blasse Streifen folgen den Muskelfasern. Sie liegen im Muskel, unter glatter Oberfläche.
  - file: heart-myocarditis-severe.webp
    condition: myocarditis
    trueValues: { severity: 2 }
    isThumbnail: true
    label: *myocarditis
    caption:
      en: Pale streaks run through both ventricles. Unlike fibrin, they cannot be peeled off.
      es: Estrías pálidas recorren ambos ventrículos. A diferencia de la fibrina, no se desprenden.
      de: Blasse Streifen durchziehen beide Kammern. Anders als Fibrin lassen sie sich nicht abziehen.
  - file: heart-mulberry.webp
    condition: otherHeart
    trueValues: { severity: 2 }
    isThumbnail: true
    label: { en: Mulberry heart, es: Corazón de mora, de: Maulbeerherz }
    caption:
      en: Dark haemorrhages mottle the whole muscle. Record it as another finding and describe it in the note.
      es: Hemorragias oscuras motean todo el músculo. Regístrelo como otro hallazgo y descríbalo en la nota.
      de: Dunkle Blutungen sprenkeln den ganzen Muskel. Erfassen Sie das als sonstigen Befund und beschreiben Sie es in der Notiz.
  - file: liver-normal.webp
    condition: milkSpots
    trueValues: { milkSpotCount: 0 }
    isThumbnail: true
    label: *normal
    caption:
      en: Evenly red-brown, with a fine lobular pattern. The pale tissue above the gall bladder is the normal porta.
      es: Pardo rojizo uniforme, con un fino dibujo lobulillar. El tejido pálido sobre la vesícula es el hilio normal.
      de: Gleichmäßig rotbraun, mit feiner Läppchenzeichnung. Das helle Gewebe über der Gallenblase ist die normale Leberpforte.
  - file: liver-milk-spots-1.webp
    condition: milkSpots
    trueValues: { milkSpotCount: 1 }
    label: &lowBand { en: Milk spots 1–10, es: Manchas de leche 1–10, de: Milkspots 1–10 }
    caption: &spotsFew
      en: Each white, net-like scar with a blurred edge is one spot. A smooth curved streak is a reflection.
      es: Cada cicatriz blanca, reticulada y de borde difuso es una mancha. Un trazo liso y curvo es un reflejo.
      de: Jede weiße, netzartige Narbe mit unscharfem Rand ist ein Milkspot. Ein glatter, gebogener Streifen ist ein Lichtreflex.
  - file: liver-milk-spots-3.webp
    condition: milkSpots
    trueValues: { milkSpotCount: 3 }
    label: *lowBand
    caption: *spotsFew
  - file: liver-milk-spots-5.webp
    condition: milkSpots
    trueValues: { milkSpotCount: 5 }
    label: *lowBand
    caption: *spotsFew
  - file: liver-milk-spots-7.webp
    condition: milkSpots
    trueValues: { milkSpotCount: 7 }
    isThumbnail: true
    label: *lowBand
    caption: *spotsFew
  - file: liver-milk-spots-8.webp
    condition: milkSpots
    trueValues: { milkSpotCount: 8 }
    label: *lowBand
    caption: *spotsFew
  - file: liver-milk-spots-10.webp
    condition: milkSpots
    trueValues: { milkSpotCount: 10 }
    label: *lowBand
    caption:
      en: 'Exactly ten spots: the most that the 1–10 band holds. Size does not matter, only the number.'
      es: 'Exactamente diez manchas: el máximo del intervalo 1–10. No importa el tamaño, solo el número.'
      de: 'Genau zehn Milkspots: die Obergrenze der Klasse 1–10. Es zählt nur die Anzahl, nicht die Größe.'
  - file: liver-milk-spots-11.webp
    condition: milkSpots
    trueValues: { milkSpotCount: 11 }
    label: &highBand
      en: Milk spots over 10
      es: Más de 10 manchas de leche
      de: Milkspots über 10
    caption:
      en: 'Exactly eleven spots: the fewest in the top band. Near the boundary, count rather than estimate.'
      es: 'Exactamente once manchas: el mínimo del intervalo superior. Cerca del límite, cuente en lugar de estimar.'
      de: 'Genau elf Milkspots: die Untergrenze der höchsten Klasse. Zählen Sie nahe der Grenze, statt zu schätzen.'
  - file: liver-milk-spots-13.webp
    condition: milkSpots
    trueValues: { milkSpotCount: 13 }
    label: *highBand
    caption: &spotsMany
      en: White scars lie on several lobes. Count lobe by lobe, small ones too, and stop once you pass ten.
      es: Hay cicatrices blancas en varios lóbulos. Cuente lóbulo a lóbulo, también las pequeñas, y pare al pasar de diez.
      de: Weiße Narben liegen auf mehreren Lappen. Zählen Sie Lappen für Lappen, auch die kleinen, und hören Sie nach der elften auf.
  - file: liver-milk-spots-16.webp
    condition: milkSpots
    trueValues: { milkSpotCount: 16 }
    label: *highBand
    caption: *spotsMany
  - file: liver-milk-spots-24.webp
    condition: milkSpots
    trueValues: { milkSpotCount: 24 }
    isThumbnail: true
    label: *highBand
    caption: *spotsMany
  - file: liver-milk-spots-32.webp
    condition: milkSpots
    trueValues: { milkSpotCount: 32 }
    label: *highBand
    caption: *spotsMany
  - file: liver-pale.webp
    condition: discoloration
    trueValues: { milkSpotCount: 0, discoloration: true }
    isThumbnail: true
    label:
      en: Pale, fatty liver
      es: Hígado pálido y graso
      de: Blasse Fettleber
    caption:
      en: The whole liver is clay-coloured and swollen, with rounded edges. The bright patch at the top left is a reflection.
      es: Todo el hígado es de color arcilla y está aumentado, con bordes redondeados. La zona brillante de arriba a la izquierda es un reflejo.
      de: Die ganze Leber ist lehmfarben und geschwollen, die Ränder sind stumpf. Der helle Fleck oben links ist ein Lichtreflex.
  - file: liver-yellow.webp
    condition: discoloration
    trueValues: { milkSpotCount: 0, discoloration: true }
    label: { en: Icteric liver, es: Hígado ictérico, de: Ikterische Leber }
    caption:
      en: The tissue is ochre throughout, and the connective tissue of the porta is yellow too.
      es: El tejido es ocre en su totalidad, y el tejido conjuntivo del hilio también está amarillo.
      de: Das Gewebe ist durchgehend ockerfarben, auch das Bindegewebe der Leberpforte ist gelb.
  - file: liver-abscesses-1.webp
    condition: abscess
    trueValues: { milkSpotCount: 0, abscess: true }
    label: { en: Abscess, es: Absceso, de: Abszess }
    caption:
      en: One round, raised, cream nodule with a sharp edge. A milk spot is flat and blurred.
      es: Un nódulo redondo, elevado, de color crema y borde neto. Una mancha de leche es plana y difusa.
      de: Ein runder, erhabener, cremefarbener Knoten mit scharfem Rand. Ein Milkspot ist flach und unscharf.
  - file: liver-abscesses-3.webp
    condition: abscess
    trueValues: { milkSpotCount: 0, abscess: true }
    isThumbnail: true
    label: { en: Several abscesses, es: Varios abscesos, de: Mehrere Abszesse }
    caption:
      en: Three walled-off collections of pus bulge from the surface, each with a dark rim.
      es: Tres acúmulos de pus encapsulados sobresalen de la superficie, cada uno con un halo oscuro.
      de: Drei abgekapselte Eiterherde wölben sich vor, jeder mit dunklem Saum.
  - file: liver-milk-spots-6-abscesses-1.webp
    condition: abscess
    trueValues: { milkSpotCount: 6, abscess: true }
    label: { en: Abscess and milk spots, es: Absceso y manchas de leche, de: Abszess und Milkspots }
    caption:
      en: Six flat, net-like scars and one raised nodule. Do not count the abscess as a spot.
      es: Seis cicatrices planas y reticuladas y un nódulo elevado. No cuente el absceso como mancha.
      de: Sechs flache, netzartige Narben und ein erhabener Knoten. Zählen Sie den Abszess nicht als Milkspot.
  - file: liver-yellow-abscesses-2.webp
    condition: abscess
    trueValues: { milkSpotCount: 0, discoloration: true, abscess: true }
    label:
      en: Abscesses, icteric
      es: Abscesos e ictericia
      de: Abszesse und Ikterus
    caption:
      en: Two abscesses in a yellow liver. Record both findings; neither nodule is a milk spot.
      es: Dos abscesos en un hígado amarillo. Registre ambos hallazgos; ningún nódulo es una mancha de leche.
      de: Zwei Abszesse in einer gelben Leber. Erfassen Sie beide Befunde; keiner der Knoten ist ein Milkspot.
  - file: liver-pale-abscesses-1.webp
    condition: abscess
    trueValues: { milkSpotCount: 0, discoloration: true, abscess: true }
    label:
      en: Abscess, pale liver
      es: Absceso, hígado pálido
      de: Abszess, blasse Leber
    caption:
      en: On a pale liver the dark rim gives the abscess away. The soft bright patch beside it is a reflection.
      es: En un hígado pálido, el halo oscuro delata el absceso. La zona brillante y difusa de al lado es un reflejo.
      de: Auf blasser Leber verrät der dunkle Saum den Abszess. Der weiche helle Fleck daneben ist ein Lichtreflex.
