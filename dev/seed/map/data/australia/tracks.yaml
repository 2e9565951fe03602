# The long-distance unsealed roads and four-wheel-drive tracks.
gravelHighways:
  Oodnadatta Track: Marree > -29.63 137.65 > Borefield junction > -29.48 137.1 > Coward Springs Campground >
    -29.15 136.57 > William Creek > -28.55 135.95 > -28.2 135.85 > Algebuckina > -27.7 135.55 > Oodnadatta >
    Hamilton turn-off > -27.2 134.85 > -27.33 134.1 > Marla
  Birdsville Track:
    via: Marree > Clayton Wetlands Campground > -29.05 138.5 > Etadunna > Cooper Creek Campground > -28.25
      138.68 > Mungerannie Hotel > -27.6 138.72 > Warburton junction > -26.95 139.0 > -26.68 139.45 > -26.2
      139.43 > Birdsville
    roughness: 0.205
  Strzelecki Track: Lyndhurst > -30.17 138.72 > -29.9 139.1 > -29.62 139.6 > Mount Hopeless junction >
    Montecollina Bore > -28.95 140.12 > Merty Merty > Moomba > -27.98 140.55 > Innamincka
  Tanami Road: on Stuart Highway > -23.5 133.7 > Tilmouth Well Roadhouse > Yuendumu > -21.3 130.95 > -20.55
    130.35 > -19.97 129.7 > -19.9 128.9 > -20.0 128.0 > Billiluna > Wolfe Creek turn-off > Tanami turn-off
  Gibb River Road: Derby > -17.42 124.2 > Windjana turn-off > -17.13 125.2 > Imintji > Mount Barnett Roadhouse
    > -16.42 126.4 > Kalumburu turn-off > -15.98 127.05 > -15.73 127.8 > -15.92 128.1 > Gibb River turn-off
  Great Central Road:
    via:
      Laverton > Cosmo Newberry > -27.8 123.7 > Tjukayirla Roadhouse > -26.7 125.7 > Warburton > -25.6 127.5
      > Warakurna Roadhouse > Kaltukatjara > -25.1 129.9 > Kata Tjuta turn-off
    access: permit
  Plenty Highway: on Stuart Highway > -23.1 133.9 > Gemtree Caravan Park > Atitjere > Jervois Station > -22.85
    137.1 > Tobermorey Station
  Donohue Highway: Tobermorey Station > -22.6 138.8 > Boulia
  Peninsula Developmental Road: Lakeland > Laura > Hann River Roadhouse > Musgrave Roadhouse > Coen > Archer
    River Roadhouse > Telegraph turn-off > -12.75 142.25 > Weipa
  Telegraph Road: Telegraph turn-off > Moreton Telegraph Station > Bramwell Junction Roadhouse
  Bamaga Road: Bramwell Junction Roadhouse > -11.9 142.68 > -11.65 142.68 > Fruit Bat junction > -11.3 142.32
    > Jardine River Ferry > Bamaga > Seisia
  Savannah Way: Normanton > -18.1 140.55 > -18.2 139.88 > Burketown > Doomadgee > Hells Gate Roadhouse > -17.2
    137.9 > -16.5 136.9 > Borroloola
  Birdsville Developmental Road: Birdsville > -25.7 140.0 > Cordillo turn-off > Betoota > Morney junction

gravelRoads:
  William Creek Road: Coober Pedy > -29.05 135.5 > William Creek
  Kempe Road: Coober Pedy > -28.4 135.05 > Arckaringa turn-off > Oodnadatta
  Painted Desert Road: Cadney Park Roadhouse > Arckaringa Homestead > Arckaringa turn-off
  Borefield Road: Roxby Downs > -30.1 137.1 > Borefield junction
  Mount Dare Road: Hamilton turn-off > Hamilton Station > Eringa Waterhole > Mount Dare Hotel
  Finke Road: Kulgera > -25.7 134.0 > Aputula > -25.9 134.9 > Mount Dare Hotel
  Cordillo Downs Road: Innamincka > -27.2 140.85 > Cordillo Downs > Cordillo turn-off
  Cameron Corner Road: Tibooburra > -29.15 141.5 > Fort Grey Campground > Cameron Corner Store > -28.8 140.6 > Merty Merty
  Big Red Road: Birdsville > Big Red
  Mereenie Loop: { access: permit, via: Kings Canyon Resort > -24.03 131.4 > -23.9 131.8 > Tnorala junction }
  Ernest Giles Road: Ernest Giles junction > -24.6 132.8 > -24.58 133.15 > on Stuart Highway
  Sandover Highway: on Plenty Highway > -22.8 134.2 > Arlparra > -21.6 136.0 > Alpurrurulam > Camooweal
  Nathan River Road: Roper Bar > -14.8 135.1 > Butterfly Falls Campground > -16.1 135.7 > Borroloola
  Buchanan Highway: Dunmarra Roadhouse > Top Springs Roadhouse > -16.4 131.0 > Timber Creek
  Duncan Road: Kalkarindji > -17.8 129.7 > -18.25 128.7 > Halls Creek
  Kalumburu Road: Kalumburu turn-off > Drysdale River Station > Mitchell Plateau turn-off > Kalumburu
  Fairfield–Leopold Downs Road: Windjana turn-off > Windjana Gorge Campground > -17.62 125.15 > -17.88 125.28 > on Great Northern Highway
  Darling River Run: Bourke > Louth > Tilpa > Wilcannia > -32.0 142.9 > Menindee > Pooncarie > -33.8 142.25 > Wentworth
  Arumpo Road: Mildura > -33.95 142.65 > Mungo Main Camp > -33.4 143.6 > Ivanhoe
  The Cut Line: Bourke > Wanaaring > -29.55 143.0 > Tibooburra
  Dowling Track: Bourke > -29.6 145.3 > Hungerford > Thargomindah > -27.2 144.35 > Quilpie
  Lawn Hill Road: Gregory > -18.72 138.85 > Adels Grove
  Hyden–Norseman Road: Hyden > Holland Track junction > -32.2 120.5 > -32.05 121.2 > Norseman
  Nullagine Road: Marble Bar > Nullagine > -22.65 119.95 > Newman
  Dargo High Plains Road:
    'motor_vehicle:conditional': no @ (Jun 12-Oct 29)
    via: Dargo > -37.2 147.15 > Hotham Heights
  Western Explorer: Smithton > -41.05 144.78 > -41.35 145.0 > Corinna > Zeehan > Queenstown
  Pajinka Road: Bamaga > -10.8 142.47 > Pajinka

desertTracks:
  French Line:
    via: Dalhousie Springs Campground > -26.38 135.8 > Purni Bore > Rig Road junction > -26.17 136.85 > Knolls
      junction > Poeppel Corner
    access: permit
    motor_vehicle:conditional: no @ (Dec 01-Mar 15)
  QAA Line:
    via: Poeppel Corner > -25.87 138.02 > -25.9 138.6 > Big Red
    access: permit
    motor_vehicle:conditional: no @ (Dec 01-Mar 15)
  Rig Road:
    via: Rig Road junction > -26.5 136.5 > -26.55 137.1 > Lone Gum > -26.6 137.8 > K1 junction
    access: permit
    motor_vehicle:conditional: no @ (Dec 01-Mar 15)
  Warburton Track:
    via: Poeppel Corner > K1 junction > -27.0 138.3 > Warburton junction
    access: permit
    motor_vehicle:conditional: no @ (Dec 01-Mar 15)
  Canning Stock Route:
    via: Wiluna > -26.0 120.35 > Windich Springs > Pierre Spring (Well 6) > -25.0 121.6 > -24.3 122.05 > Durba
      Springs > -23.3 122.65 > Georgia Bore > -22.9 123.6 > -22.55 124.2 > Kunawarritji > -21.95 125.5 >
      -21.3 125.9 > -20.65 126.3 > -20.17 126.7 > -20.1 127.3 > Billiluna
    access: permit
    smoothness: horrible
    roughness: 0.42
  Gunbarrel Highway: Wiluna > -26.5 121.3 > -26.1 122.2 > Carnegie Station > -25.42 123.9 > Everard Junction >
    -25.55 125.75 > -25.85 126.3 > Warburton
  Anne Beadell Highway:
    via: Coober Pedy > -28.92 134.0 > Emu Junction > -28.55 130.7 > -28.5 129.0 > Ilkurlka Roadhouse > Neale
      Junction > -28.08 124.3 > -28.15 123.6 > Laverton
    access: permit
  Connie Sue Highway:
    access: permit
    via: Warburton > -27.2 126.35 > Neale Junction > -29.8 125.5 > Rawlinna > Cocklebiddy Roadhouse
  Gary Highway: Everard Junction > Windy Corner > -22.5 125.25 > Kunawarritji
  Talawana Track: Newman > -23.2 120.6 > -22.9 121.9 > Georgia Bore > -23.25 124.0 > Windy Corner
  Gary Junction Road:
    access: permit
    via: Kunawarritji > -22.7 126.5 > Kiwirrkurra > Kintore > -23.25 130.7 > Papunya > -23.3 132.7 > on Tanami
      Road
  Googs Track: Ceduna > -31.85 133.85 > Googs Lake Campground > -31.0 134.05 > -30.68 134.2 > Tarcoola >
    Kingoonya > Glendambo
  Binns Track: Mount Dare Hotel > Old Andado > -24.7 135.2 > Santa Teresa > Ross River > Arltunga > Gemtree Caravan Park
  Old Ghan Heritage Track: Aputula > -25.1 134.25 > Titjikala > -24.0 133.93 > Alice Springs
  Seventy Five Mile Beach:
    access: permit
    via: Hook Point > -25.65 153.055 > Eurong > -25.4 153.15 > -25.25 153.22 > -25.08 153.29 > Waddy Point
      Campground
  Border Track: Pinnaroo > -35.5 140.96 > -35.95 140.96 > Bordertown

tracks:
  Old Telegraph Track:
    smoothness: horrible
    seasonal: dry_season
    via: Bramwell Junction Roadhouse > -11.83 142.5 > Gunshot Creek Campground > Fruit Bat junction > Eliot
      Falls Campground > -11.2 142.37 > Jardine River Ferry
  Pedirka Track: Hamilton Station > -26.65 135.3 > Dalhousie Springs Campground
  Dalhousie Springs Road: Mount Dare Hotel > -26.3 135.3 > Dalhousie Springs Campground
  Halligan Bay Track: on Oodnadatta Track > -28.92 136.45 > -28.88 136.75 > Halligan Bay Campground
  Walkers Crossing Track: Innamincka > -27.55 140.1 > -27.1 139.85 > -26.75 139.55 > on Birdsville Track
  Coongie Track: Innamincka > -27.55 140.4 > Coongie Lake Campground
  Finke Gorge Track: Hermannsburg > Boggy Hole Campground > -24.35 132.85 > -24.55 132.7 > on Ernest Giles Road
  Port Warrender Road:
    seasonal: dry_season
    via: Mitchell Plateau turn-off > Munurru Campground > -14.88 125.9 > Mitchell Falls Campground
  Spring Creek Track: { seasonal: dry_season, via: Purnululu turn-off > -17.4 128.15 > Kurrajong Campground }
  Bloomfield Track: Cape Tribulation > Wujal Wujal > -15.7 145.22 > Cooktown
  Holland Track: Holland Track junction > -31.9 120.1 > -31.3 120.92 > Coolgardie
  Wonnangatta Track:
    smoothness: horrible
    'motor_vehicle:conditional': no @ (Jun 12-Oct 29)
    via: Dargo > -37.35 147.05 > Wonnangatta Station Campground > -37.15 146.55 > Sheepyard Flat > Mansfield
