# Sealed roads of South Australia and the Northern Territory. Adelaide to Marree is in ../flinders.
highways:
  Stuart Highway:
    ref: A87
    via: Port Augusta > Port Augusta West > -32.13 137.46 > -31.7 137.25 > Pimba > -31.17 136.35 > Glendambo >
      -30.4 135.2 > -29.75 135.1 > Coober Pedy > -28.45 134.2 > Cadney Park Roadhouse > Marla > -26.6 133.27
      > Kulgera > Erldunda Roadhouse > Stuarts Well Roadhouse > Alice Springs > Aileron Roadhouse > Ti Tree
      > Barrow Creek > Wycliffe Well > Wauchope Well > Tennant Creek > Threeways Roadhouse > Renner Springs
      > Elliott > Dunmarra Roadhouse > Hi-Way Inn > Larrimah > Mataranka > Katherine > Pine Creek > Adelaide
      River > Coolalinga > Palmerston > -12.43 130.92 > -12.42 130.86 > Darwin
  Eyre Highway:
    ref: A1
    via: Port Augusta West > Lincoln Gap > Iron Knob > Kimba > Kyancutta > Wudinna > Poochera > Wirrulla >
      Ceduna > -32.07 133.66 > Penong > Nundroo Roadhouse > Yalata > Nullarbor Roadhouse > -31.55 130.1 >
      Border Village Roadhouse > Eucla > Mundrabilla Roadhouse > Madura Roadhouse > Cocklebiddy Roadhouse >
      Caiguna Roadhouse > -32.43 124.0 > Balladonia Roadhouse > -32.03 122.8 > Norseman
  Barrier Highway:
    ref: A32
    via: Giles Corner > Riverton > Saddleworth > Burra > Hallett > Terowie > Ucolta > Oodla Wirra > Yunta >
      Mannahill > Olary > Cockburn > Broken Hill > Little Topar Roadhouse > Wilcannia > Emmdale Roadhouse >
      Cobar > Nyngan
  Sturt Highway:
    ref: A20
    via: Gawler > Nuriootpa > Truro > Blanchetown > Waikerie > Barmera > Renmark > -34.27 141.6 > Mildura >
      Euston > Balranald > Hay > Darlington Point > Narrandera > Wagga Wagga > Tarcutta
  South Eastern Freeway:
    ref: M1
    via: on Pulteney Street > Glen Osmond > Crafers > Mount Barker > Callington > Murray Bridge > Tailem Bend
  Dukes Highway: { ref: A8, via: Tailem Bend > Coonalpyn > Tintinara > Keith > Bordertown }
  Victoria Highway:
    ref: '1'
    via: Katherine > Willeroo > Victoria River Roadhouse > Timber Creek > -16.03 129.35 > Kununurra > Wyndham
      turn-off
  Barkly Highway:
    ref: A2
    via:
      Threeways Roadhouse > -19.4 135.2 > Barkly Homestead > -20.05 137.0 > Camooweal > -20.2 138.95 > Mount
      Isa > Cloncurry

mainRoads:
  Lincoln Highway:
    ref: B100
    via: Lincoln Gap > Whyalla > -33.25 137.22 > Cowell > Arno Bay > -34.1 136.3 > Tumby Bay > -34.6 135.84 >
      Port Lincoln
  Flinders Highway:
    ref: B100
    via: Port Lincoln > -34.5 135.5 > -33.9 135.25 > -33.66 134.97 > -33.35 134.88 > -33.13 134.68 > -32.85
      134.3 > -32.7 134.36 > -32.45 134.2 > -32.3 133.95 > Ceduna
  Tod Highway: { ref: B90, via: Kyancutta > Lock > Cummins > Port Lincoln }
  Mallee Highway: { ref: B12, via: Tailem Bend > Lameroo > Pinnaroo > Ouyen > -35.05 143.3 > Balranald }
  Riddoch Highway: { ref: A66, via: Keith > Naracoorte > Penola > Mount Gambier }
  Olympic Dam Highway: { ref: B97, via: Pimba > Woomera > Roxby Downs }
  Copper Coast Highway: { ref: B85, via: Port Wakefield > -34.08 138.08 > Kadina > Wallaroo }
  Yorke Highway:
    ref: B86
    via:
      on Copper Coast Highway > -34.15 138.0 > -34.3 137.95 > Ardrossan > -34.5 137.83 > Minlaton > Yorketown
      > -35.03 137.35 > Marion Bay
  Main South Road:
    ref: A13
    via: on Anzac Highway > -34.97 138.573 > Darlington > Reynella > -35.28 138.49 > Myponga > Yankalilla >
      -35.55 138.24 > Cape Jervis
  Lasseter Highway:
    ref: A4
    via: Erldunda Roadhouse > -25.18 132.68 > Luritja turn-off > Curtin Springs Roadhouse > Yulara
  Arnhem Highway: { ref: A36, via: Coolalinga > Humpty Doo > Bark Hut Inn > -12.67 132.48 > Jabiru }
  Kakadu Highway: { ref: A21, via: Pine Creek > Mary River Roadhouse > -13.2 132.3 > Cooinda > Jabiru }

sealedRoads:
  Uluru Road: Yulara > -25.33 131.0 > Mutitjulu
  Kata Tjuta Road: Yulara > -25.35 130.85 > Kata Tjuta turn-off
  Luritja Road: Luritja turn-off > -24.85 132.3 > Ernest Giles junction > Kings Creek Station > Kings Canyon Resort
  Larapinta Drive: Alice Springs > Namatjira junction > Hermannsburg
  Namatjira Drive: Namatjira junction > -23.79 133.07 > Glen Helen > -23.67 132.36 > Tnorala junction > Hermannsburg
  Ross Highway: Alice Springs > -23.76 134.05 > -23.58 134.36 > Ross River
  Carpentaria Highway: Hi-Way Inn > -16.5 134.7 > Heartbreak Hotel > Borroloola
  Tablelands Highway: Barkly Homestead > -18.65 135.95 > -17.95 135.55 > Heartbreak Hotel
  Roper Highway: Mataranka > -14.9 133.8 > Roper Bar > Ngukurr
  Buntine Highway: Willeroo > Top Springs Roadhouse > Kalkarindji
  Litchfield Park Road: on Stuart Highway > Batchelor > -13.12 130.8 > -13.2 130.72 > Wangi Falls Campground
  Playford Highway: Penneshaw > -35.82 137.85 > -35.84 137.7 > -35.72 137.54 > Kingscote > -35.79 137.26 >
    -35.8 136.85 > Rocky River Campground

ferries:
  Kangaroo Island Ferry: Cape Jervis > Penneshaw
