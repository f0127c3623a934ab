/** Invented review texts by number of stars. */
export const COMMENTS_BY_STARS: Record<number, string[]> = {
  1: ['Kalt, trocken und dann noch die falsche Soße. Schade.', 'Eine halbe Stunde gewartet, und das Brot war hart.'],
  2: [
    'Zu viel Soße, das Brot war nach zwei Minuten durchgeweicht.',
    'Für den Preis ziemlich klein. Der Salat hatte schon bessere Tage.',
    'Leider fad gewürzt. Da gibt es in der Gegend Besseres.',
  ],
  3: [
    'Solide, aber nichts Besonderes. Macht satt.',
    'Geschmacklich okay, mittags muss man aber lange anstehen.',
    'Gute Soßen, das Brot könnte knuspriger sein.',
    'Ganz in Ordnung für zwischendurch. „Scharf“ ist hier eher mild.',
    'Die Füllung war ungleich verteilt: oben nur Salat, unten der Rest.',
  ],
  4: [
    'Knuspriges Brot, viel Salat. Gerne wieder.',
    'Große Portion und sehr nettes Team. Die Kräutersoße ist top.',
    'Schnell, frisch und fair im Preis.',
    'Richtig gut gewürzt. Nur die Sitzplätze sind knapp.',
    'Die scharfe Soße hat es in sich! Ayran gleich dazu bestellen.',
    'Die Schlange war lang, ging aber flott voran. Hat sich gelohnt.',
    'Zuverlässig lecker, auch kurz vor Feierabend noch frisch.',
    'Schön saftig und nicht in Soße ertränkt.',
  ],
  5: [
    'Das Brot kommt direkt aus dem Ofen. Besser geht es kaum.',
    'Mein Stammladen. Jedes Mal gleich gut, und zum Warten gibt es Çay.',
    'Hausgemachte Soßen, frische Minze, ein Spritzer Zitrone. Perfekt.',
    'Dafür fahre ich durch die halbe Stadt.',
    'Außen knusprig, innen saftig, bis zum letzten Bissen gut gefüllt.',
    'Das Grillgemüse macht den Unterschied. Klare Empfehlung!',
    'Die Knoblauchsoße ist ein Traum. Danach besser keine Termine mehr.',
    'Super freundlich, blitzsauber und einfach lecker.',
  ],
};
