# Settlements that GeoNames' cities500 list lacks, and unlabelled junctions that roads share.
towns:
  Birdsville: -25.898 139.352
  Marree: -29.648 138.064
  Oodnadatta: -27.547 135.447
  Innamincka: -27.747 140.738
  Tibooburra: -29.433 142.011
  Boulia: -22.911 139.911
  Bedourie: -24.36 139.47
  Windorah: -25.421 142.655
  Thargomindah: -27.996 143.82
  Camooweal: -19.922 138.121
  Burketown: -17.741 139.548
  Coen: -13.944 143.2
  Wiluna: -26.594 120.225
  Eucla: -31.677 128.884
  Timber Creek: -15.66 130.48
  Woomera: -31.2 136.826
  Marla: -27.304 133.622

villages:
  # South Australia
  William Creek: -28.907 136.34
  Pimba: -31.255 136.804
  Glendambo: -30.969 135.75
  Kingoonya: -30.912 135.315
  Iron Knob: -32.732 137.151
  Kyancutta: -33.133 135.553
  Poochera: -32.721 134.837
  Wirrulla: -32.404 134.532
  Penong: -31.929 133.009
  Yalata: -31.48 131.84
  Elliston: -33.646 134.895
  Lock: -33.568 135.756
  Yunta: -32.581 139.563
  Mannahill: -32.431 139.985
  Olary: -32.282 140.327
  Cockburn: -32.079 140.997
  Blanchetown: -34.352 139.612
  Coonalpyn: -35.696 139.857
  Cape Jervis: -35.605 138.105
  Penneshaw: -35.722 137.94
  Marion Bay: -35.233 136.975
  # Northern Territory
  Kulgera: -25.84 133.3
  Ti Tree: -22.131 133.417
  Barrow Creek: -21.531 133.889
  Elliott: -17.554 133.543
  Larrimah: -15.574 133.214
  Daly Waters: -16.254 133.37
  Pine Creek: -13.823 131.835
  Adelaide River: -13.238 131.106
  Kalkarindji: -17.447 130.834
  Mutitjulu: -25.352 131.065
  Kaltukatjara: -24.873 129.084
  Aputula: -25.581 134.577
  Titjikala: -24.69 134.075
  Atitjere: -22.985 134.935
  Arlparra: -22.01 134.85
  Alpurrurulam: -20.98 137.845
  Papunya: -23.207 131.912
  Kintore: -23.278 129.387
  # Western Australia
  Warburton: -26.132 126.58
  Cosmo Newberry: -27.995 122.895
  Kunawarritji: -22.33 124.725
  Kiwirrkurra: -22.816 127.763
  Billiluna: -19.558 127.664
  Warmun: -17.029 128.215
  Kalumburu: -14.295 126.642
  Imintji: -17.151 125.461
  Beagle Bay: -16.979 122.666
  Ardyaloon: -16.45 123.04
  Marble Bar: -21.172 119.745
  Nullagine: -21.887 120.108
  Cue: -27.424 117.897
  Sandstone: -27.989 119.297
  Yalgoo: -28.341 116.683
  Menzies: -29.692 121.029
  Wubin: -30.107 116.632
  New Norcia: -30.971 116.214
  Eneabba: -29.819 115.269
  Hyden: -32.449 118.863
  Lake King: -33.086 119.689
  Salmon Gums: -32.981 121.644
  Jerramungup: -33.942 118.919
  Walpole: -34.975 116.732
  # Queensland
  Dajarra: -21.695 139.514
  Kynuna: -21.579 141.921
  McKinlay: -21.271 141.29
  Julia Creek: -20.657 141.745
  Pentland: -20.523 145.399
  Tambo: -24.883 146.255
  Augathella: -25.795 146.585
  Morven: -26.416 147.113
  Wyandra: -27.247 145.98
  Eulo: -28.16 145.047
  Bollon: -28.031 147.478
  Moonie: -27.717 150.37
  Surat: -27.153 149.068
  Injune: -25.843 148.566
  Rolleston: -24.464 148.624
  Alpha: -23.649 146.641
  Duaringa: -23.714 149.671
  Marlborough: -22.814 149.889
  Jundah: -24.831 143.06
  Stonehenge: -24.353 143.286
  Hungerford: -28.997 144.408
  Greenvale: -19.002 144.982
  Mount Surprise: -18.147 144.318
  Georgetown: -18.291 143.549
  Croydon: -18.204 142.245
  Gregory: -18.65 139.254
  Mount Molloy: -16.675 145.33
  Lakeland: -15.861 144.856
  Laura: -15.56 144.446
  Seisia: -10.852 142.37
  Cape Tribulation: -16.088 145.458
  Wujal Wujal: -15.946 145.319
  Eurong: -25.51 153.12
  # New South Wales, Victoria and Tasmania
  Milparinka: -29.738 141.884
  Wanaaring: -29.703 144.148
  Barringun: -29.012 145.713
  Louth: -30.536 145.116
  Tilpa: -30.935 144.416
  Menindee: -32.393 142.418
  Pooncarie: -33.385 142.57
  Ivanhoe: -32.9 144.301
  Booligal: -33.868 144.884
  Tarcutta: -35.277 147.737
  Cann River: -37.566 149.152
  Omeo: -37.1 147.595
  Dargo: -37.462 147.251
  Hotham Heights: -36.983 147.142
  Halls Gap: -37.137 142.519
  Port Campbell: -38.615 142.998
  Derwent Bridge: -42.136 146.23

localities:
  Betoota: -25.693 140.745
  Noccundra: -27.817 142.589
  Moomba: -28.11 140.205
  Merty Merty: -28.59 140.27
  Cordillo Downs: -26.707 140.625
  Etadunna: -28.72 138.632
  Algebuckina: -27.9 135.815
  Hamilton Station: -26.715 135.075
  Poeppel Corner: -25.997 137.999
  Lone Gum: -26.48 137.39
  Tarcoola: -30.709 134.567
  Emu Junction: -28.635 132.2
  Neale Junction: -28.303 125.817
  Everard Junction: -25.175 124.978
  Windy Corner: -23.565 125.19
  Rawlinna: -31.01 125.33
  Whim Creek: -20.84 117.835
  Wycliffe Well: -20.796 134.236
  Renner Springs: -18.319 133.796
  Cooinda: -12.91 132.53
  Glen Helen: -23.685 132.673
  Ross River: -23.594 134.492
  Arltunga: -23.45 134.69
  Old Andado: -25.38 135.441
  Pajinka: -10.71 142.525
  Hook Point: -25.78 153.06
  Corinna: -41.65 145.08

junctions:
  Lincoln Gap: -32.61 137.58
  Wauchope Well: -20.641 134.222
  Willeroo: -15.29 131.59
  Luritja turn-off: -25.2 132.2
  Ernest Giles junction: -24.63 132.3
  Kata Tjuta turn-off: -25.32 130.69
  Namatjira junction: -23.81 133.46
  Tnorala junction: -23.9 132.38
  Borefield junction: -29.57 137.4
  Hamilton turn-off: -27.42 135.36
  Arckaringa turn-off: -27.85 135.15
  Warburton junction: -27.2 138.78
  Mount Hopeless junction: -29.58 139.85
  Cordillo turn-off: -25.68 140.3
  Rig Road junction: -26.24 136.38
  Knolls junction: -26.05 137.62
  K1 junction: -26.6 138.1
  Morney junction: -25.38 141.6
  Forty Mile Scrub: -18.13 144.81
  Telegraph turn-off: -13.09 142.77
  Fruit Bat junction: -11.44 142.42
  Karijini turn-off: -22.66 118.7
  Derby turn-off: -17.64 123.74
  Windjana turn-off: -17.35 124.8
  Kalumburu turn-off: -16.13 126.52
  Mitchell Plateau turn-off: -14.92 126.26
  Gibb River turn-off: -15.78 128.28
  Wyndham turn-off: -15.84 128.33
  Purnululu turn-off: -17.44 127.99
  Tanami turn-off: -18.32 127.56
  Wolfe Creek turn-off: -19.15 127.65
  Holland Track junction: -32.41 119.46
