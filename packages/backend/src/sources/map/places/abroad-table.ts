/**
 * Well-known places that people drive to from Germany, by country. Each has its German, English and local names,
 * parted by slashes. The first of a row is the country itself.
 */
export const ABROAD_TABLE = `
AT: Österreich/Austria, Wien/Vienna, Linz, Salzburg, Innsbruck, Graz, Klagenfurt, Villach, Wels, Bregenz, Dornbirn,
    Feldkirch, Kufstein, Kitzbühel, Sankt Pölten, Steyr, Lienz, Landeck, Reutte, Braunau, Schärding, Wörgl,
    Zell am See, Bad Ischl, Hallstatt, Ischgl, Mayrhofen, Saalbach, Schladming, Tirol/Tyrol, Kärnten,
    Zillertal, Wörthersee, Sölden, Sankt Anton, Hallein, Leoben;
CH: Schweiz/Switzerland/Suisse, Zürich, Basel/Basle/Bâle, Bern, Genf/Geneva/Genève, Lausanne, Luzern/Lucerne,
    Sankt Gallen, Winterthur, Schaffhausen, Kreuzlingen, Chur, Lugano, Locarno, Interlaken, Davos, Sankt Moritz,
    Zermatt, Aarau, Thun, Olten, Zug, Fribourg;
LI: Liechtenstein, Vaduz;
NL: Niederlande/Netherlands/Nederland/Holland, Amsterdam, Rotterdam, Den Haag/The Hague/s-Gravenhage, Utrecht,
    Eindhoven, Venlo, Roermond, Maastricht, Heerlen, Kerkrade, Arnheim/Arnhem, Nimwegen/Nijmegen, Enschede, Hengelo,
    Winterswijk, Groningen, Zwolle, Apeldoorn, Breda, Tilburg, Haarlem, Leiden, Delft, Leeuwarden, Den Helder,
    Herzogenbusch/s-Hertogenbosch/Den Bosch, Zandvoort, Scheveningen, Noordwijk, Renesse, Domburg, Texel, Schiphol,
    Hoek van Holland, Vaals, Middelburg, Egmond;
BE: Belgien/Belgium/Belgique/België, Brüssel/Brussels/Bruxelles/Brussel, Antwerpen/Antwerp/Anvers, Lüttich/Liège/Luik,
    Gent/Ghent, Brügge/Bruges/Brugge, Eupen, Namur, Charleroi, Leuven, Ostende/Ostend/Oostende, Zeebrugge;
LU: Luxemburg/Luxembourg/Lëtzebuerg, Echternach, Wasserbillig, Schengen;
FR: Frankreich/France, Paris, Straßburg/Strasbourg, Colmar, Mülhausen/Mulhouse, Metz, Nancy, Reims, Lille, Calais, Lyon, Dijon,
    Marseille, Nizza/Nice, Bordeaux, Toulouse, Dünkirchen/Dunkirk/Dunkerque, Saargemünd/Sarreguemines,
    Thionville, Wissembourg, Haguenau, Lauterbourg, Elsass/Alsace;
IT: Italien/Italy/Italia, Rom/Rome/Roma, Mailand/Milan/Milano, Venedig/Venice/Venezia, Verona, Bozen/Bolzano,
    Meran/Merano, Brixen/Bressanone, Trient/Trento, Turin/Torino, Genua/Genoa/Genova, Florenz/Florence/Firenze, Bologna,
    Neapel/Naples/Napoli, Triest/Trieste, Rimini, Jesolo, Brenner/Brennero, Gardasee/Lake Garda/Lago di Garda,
    Südtirol/South Tyrol, Como;
DK: Dänemark/Denmark/Danmark, Kopenhagen/Copenhagen/København, Aarhus/Århus, Odense, Aalborg, Kolding, Esbjerg, Billund,
    Sonderburg/Sønderborg, Tondern/Tønder, Apenrade/Aabenraa, Padborg, Hirtshals, Frederikshavn, Rødby, Rømø;
PL: Polen/Poland/Polska, Warschau/Warsaw/Warszawa, Stettin/Szczecin, Posen/Poznań, Breslau/Wrocław, Danzig/Gdańsk,
    Krakau/Cracow/Kraków, Kattowitz/Katowice, Lodz/Łódź, Swinemünde/Świnoujście, Kolberg/Kołobrzeg, Słubice, Zgorzelec,
    Liegnitz/Legnica, Oppeln/Opole, Gdynia, Zielona Góra;
CZ: Tschechien/Czechia/Czech Republic, Prag/Prague/Praha, Pilsen/Plzeň, Brünn/Brno, Karlsbad/Karlovy Vary, Eger/Cheb,
    Marienbad/Mariánské Lázně, Budweis/České Budějovice, Liberec, Ostrava, Aussig/Ústí nad Labem, Teplitz/Teplice;
SK: Slowakei/Slovakia, Bratislava/Pressburg;
HU: Ungarn/Hungary, Budapest, Győr, Plattensee/Balaton;
SI: Slowenien/Slovenia, Ljubljana/Laibach, Maribor;
HR: Kroatien/Croatia, Zagreb, Rijeka, Split, Pula, Zadar;
SE: Schweden/Sweden, Stockholm, Malmö, Göteborg/Gothenburg, Trelleborg;
NO: Norwegen/Norway, Oslo;
GB: England/Großbritannien/United Kingdom, London, Dover;
ES: Spanien/Spain/España, Barcelona, Madrid, Valencia;
PT: Portugal, Lissabon/Lisbon/Lisboa;
RO: Rumänien/Romania, Bukarest/Bucharest;
RS: Serbien/Serbia, Belgrad/Belgrade;
TR: Türkei/Turkey, Istanbul`
