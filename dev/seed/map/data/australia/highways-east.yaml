# Sealed roads of Queensland, New South Wales, Victoria and Tasmania.
highways:
  Hume Highway:
    ref: M31
    via:
      Sydney > Liverpool > Mittagong > Goulburn > Yass > Gundagai > Tarcutta > Holbrook > Albury > Wangaratta
      > Benalla > Euroa > Seymour > Craigieburn > Melbourne
  Federal Highway: { ref: M23, via: Goulburn > -34.92 149.43 > -35.12 149.35 > Canberra }
  Pacific Highway:
    ref: A1
    via:
      Sydney > Hornsby > Gosford > Morisset > -32.93 151.6 > Newcastle > Raymond Terrace > Bulahdelah > Taree
      > Wauchope > Kempsey > Macksville > Coffs Harbour > Grafton > Maclean > Woodburn > Ballina >
      Mullumbimby > Murwillumbah > Nerang > Beenleigh > Brisbane
  Bruce Highway:
    ref: A1
    via:
      Brisbane > Caboolture > Nambour > Gympie > Maryborough > Childers > Gin Gin > Miriam Vale > Calliope >
      Rockhampton > Marlborough > -22.35 149.45 > Sarina > -21.28 149.13 > Mackay > -20.9 148.6 > Proserpine
      > -20.2 148.3 > -20.08 148.2 > Bowen > -20.0 147.85 > -19.8 147.5 > Ayr > -19.5 147.0 > Townsville >
      -19.1 146.4 > Ingham > Cardwell > Tully > Innisfail > Gordonvale > Cairns
  Princes Highway:
    ref: A1
    via: Sydney > Sutherland > Helensburgh > -34.3 150.88 > Wollongong > Dapto > Albion Park > Kiama > Nowra >
      -35.2 150.42 > Ulladulla > -35.5 150.3 > Batemans Bay > Moruya > -36.1 150.04 > Cobargo > Bega >
      -36.93 149.85 > -37.1 149.82 > -37.47 149.6 > Cann River > Orbost > -37.74 148.1 > Lakes Entrance >
      Bairnsdale > Stratford > Sale > Traralgon > Warragul > Dandenong > Melbourne > -37.82 144.8 > Werribee
      > Lara > -38.1 144.33 > Geelong > Colac > Camperdown > Warrnambool > Koroit > -38.2 141.8 > Heywood >
      Mount Gambier > Millicent > Kingston South East > -36.6 139.9 > -36.2 139.73 > -35.98 139.58 > -35.83
      139.44 > Meningie > -35.5 139.42 > Tailem Bend
  Western Highway:
    ref: A8
    via: Melbourne > Bacchus Marsh > Ballarat > Ararat > Stawell > Horsham > Dimboola > Nhill > Kaniva >
      Bordertown
  Calder Highway:
    ref: A79
    via: Melbourne > Gisborne > Kyneton > Bendigo > Charlton > Sea Lake > Ouyen > Mildura
  Newell Highway:
    ref: A39
    via:
      Tocumwal > Jerilderie > Narrandera > West Wyalong > Forbes > Parkes > Dubbo > Gilgandra > Coonabarabran
      > Narrabri > Moree > Goondiwindi
  New England Highway:
    ref: A15
    via: Newcastle > Maitland > Singleton > Muswellbrook > Murrurundi > Tamworth > Armidale > Glen Innes >
      Tenterfield > Stanthorpe > Warwick > Toowoomba
  Great Western Highway: { ref: A32, via: Sydney > Parramatta > Penrith > Katoomba > Lithgow > Bathurst }
  Mitchell Highway:
    ref: A32
    via:
      Bathurst > Orange > Wellington > Dubbo > Narromine > Nyngan > Bourke > Barringun > Cunnamulla > Wyandra
      > Charleville > Augathella
  Warrego Highway:
    ref: A2
    via: Brisbane > Ipswich > Gatton > Toowoomba > Dalby > Chinchilla > Miles > Roma > Mitchell > Morven >
      Charleville
  Landsborough Highway:
    ref: A2
    via: Morven > Augathella > Tambo > Blackall > Barcaldine > Longreach > Winton > Kynuna > McKinlay >
      Cloncurry
  Flinders Highway:
    ref: A6
    via: Townsville > -19.7 146.83 > Charters Towers > Pentland > Hughenden > Richmond > Julia Creek > Cloncurry
  Capricorn Highway: { ref: A4, via: Rockhampton > Duaringa > Blackwater > Emerald > Alpha > Barcaldine }
  Midland Highway: { ref: '1', via: Hobart > Glenorchy > Bridgewater > Oatlands > Campbell Town > Launceston }
  Bass Highway:
    ref: '1'
    via: Launceston > Deloraine > Devonport > Ulverstone > Burnie > -41.03 145.72 > -40.92 145.4 > Smithton

mainRoads:
  Barton Highway: { ref: A25, via: Yass > Murrumbateman > Canberra }
  Monaro Highway: { ref: B23, via: Canberra > -35.7 149.16 > Cooma > Bombala > Cann River }
  Snowy Mountains Highway: { ref: B72, via: Bega > -36.6 149.4 > Cooma > -35.87 148.5 > Tumut > Gundagai }
  Great Alpine Road:
    ref: B500
    via: Wangaratta > Myrtleford > Bright > Hotham Heights > Omeo > Bruthen > Bairnsdale
  Great Ocean Road:
    ref: B100
    via: Geelong > Torquay > Anglesea > -38.44 144.04 > Lorne > -38.62 143.84 > -38.7 143.7 > Apollo Bay >
      -38.68 143.39 > Port Campbell > -38.42 142.7 > Warrnambool
  Goulburn Valley Highway: { ref: A39, via: Seymour > Nagambie > Shepparton > Tocumwal }
  Cobb Highway:
    ref: B75
    via: Bendigo > Echuca > Deniliquin > Hay > Booligal > Ivanhoe > -32.1 143.7 > Wilcannia
  Silver City Highway:
    ref: B79
    via: Mildura > Wentworth > Coombah Roadhouse > Broken Hill > Packsaddle Roadhouse > Milparinka > Tibooburra
  Kidman Way:
    ref: B87
    via: Jerilderie > Darlington Point > Griffith > Hillston > -32.85 145.88 > Cobar > Bourke
  Kamilaroi Highway:
    ref: B76
    via: Bourke > Brewarrina > Walgett > Wee Waa > Narrabri > Gunnedah > Tamworth
  Gwydir Highway: { ref: B76, via: Grafton > Glen Innes > Inverell > Moree > Collarenebri > Walgett }
  Castlereagh Highway:
    ref: B55
    via: Lithgow > Mudgee > Dunedoo > Gilgandra > Coonamble > Walgett > Lightning Ridge > Dirranbandi > St
      George
  Gore Highway: { ref: A39, via: Goondiwindi > Millmerran > Toowoomba }
  Carnarvon Highway: { ref: A55, via: St George > Surat > Roma > Injune > Rolleston > Springsure > Emerald }
  Gregory Highway:
    ref: A7
    via: Emerald > Clermont > Belyando Crossing Roadhouse > Charters Towers > Greenvale > Oasis Roadhouse >
      Forty Mile Scrub
  Gulf Developmental Road:
    ref: '1'
    via: Forty Mile Scrub > Mount Surprise > Georgetown > Croydon > Normanton
  Kennedy Highway: { ref: '1', via: Cairns > Kuranda > Mareeba > Atherton > Ravenshoe > Forty Mile Scrub }
  Mulligan Highway: { ref: '81', via: Mareeba > Mount Molloy > Palmer River Roadhouse > Lakeland > Cooktown }
  Burke Developmental Road: { ref: '83', via: Cloncurry > Burke and Wills Roadhouse > Normanton > Karumba }
  Lyell Highway:
    ref: A10
    via: Bridgewater > New Norfolk > -42.48 146.71 > Derwent Bridge > Queenstown > Strahan
  Murchison Highway: { ref: A10, via: Queenstown > Rosebery > -41.45 145.68 > Burnie }
  Tasman Highway:
    ref: A3
    via: Hobart > -42.78 147.42 > Sorell > Orford > -42.35 147.95 > Swansea > -41.98 148.1 > -41.85 148.22 >
      -41.58 148.18 > St Helens > Scottsdale > Launceston

sealedRoads:
  Adventure Way: Dalby > Moonie > St George > Bollon > Cunnamulla > Eulo > Thargomindah > Noccundra > -27.4
    141.8 > -27.58 141.1 > Innamincka
  Diamantina Developmental Road: Charleville > Quilpie > -26.1 143.45 > Windorah > Morney junction > -24.8
    140.6 > Bedourie > Boulia > Dajarra > Mount Isa
  Kennedy Developmental Road: Boulia > -22.62 141.15 > Middleton Hotel > Winton > Hughenden > Oasis Roadhouse
  Thomson Developmental Road: Windorah > Jundah > Stonehenge > Longreach
  Eyre Developmental Road: Bedourie > -24.9 139.62 > Birdsville
  Wills Developmental Road: Julia Creek > Burke and Wills Roadhouse > Gregory > Burketown
  Captain Cook Highway: Cairns > -16.8 145.68 > -16.6 145.5 > Mossman > -16.25 145.39 > Cape Tribulation
  Rainbow Beach Road: Gympie > -26.03 153.0 > -25.91 153.07 > Inskip Point Campground
  Menindee Road: Broken Hill > -32.15 141.95 > Menindee
  Mansfield Road: Benalla > -36.85 146.0 > Mansfield
  Dargo Road: Bairnsdale > -37.75 147.25 > Dargo
  Grampians Road: Stawell > Halls Gap > Dunkeld > Hamilton > Heywood

ferries:
  Bass Strait Ferry: Geelong > -38.1 144.55 > -38.08 144.78 > -38.22 144.78 > -38.3 144.63 > -38.6 144.65 >
    -41.05 146.36 > Devonport
  K'gari Barge: Inskip Point Campground > Hook Point
